-- Creates the role tintwell_operator and sets its privileges in the current database.
-- Run it as the database's administrator after the migrations. It is safe to run again.
-- The role cannot log in. Give each operator a login: CREATE ROLE asha LOGIN IN ROLE tintwell_operator;
-- The script is one statement, so it is atomic in any console.
DO $$
DECLARE
  privileged_function regprocedure;
BEGIN
  IF to_regrole('tintwell_operator') IS NULL THEN
    CREATE ROLE tintwell_operator NOLOGIN;
  END IF;

  REVOKE ALL ON ALL TABLES IN SCHEMA public FROM tintwell_operator;
  -- A database that was created before PostgreSQL 15 lets every role create objects here.
  REVOKE CREATE ON SCHEMA public FROM PUBLIC;
  -- Every role may execute a new function, and could attach a trigger function to a temporary table.
  FOR privileged_function IN
    SELECT oid FROM pg_proc WHERE prosecdef AND pronamespace = 'public'::regnamespace
  LOOP
    EXECUTE format('REVOKE ALL ON FUNCTION %s FROM PUBLIC, tintwell_operator', privileged_function);
  END LOOP;

  -- The import stages its rows in a temporary table.
  EXECUTE format('GRANT CONNECT, TEMPORARY ON DATABASE %I TO tintwell_operator', current_database());
  GRANT USAGE ON SCHEMA public TO tintwell_operator;

  GRANT SELECT, INSERT, UPDATE, DELETE
  ON fan_decks, shades, colorants, products, pack_sizes, formula_lines, gifts, announcements, addresses
  TO tintwell_operator;

  GRANT SELECT
  ON company_settings, accounts, orders, order_lines, order_events, redemptions, point_transactions,
    open_orders, tint_sheets, pending_redemptions, deletion_requests, failed_notifications,
    catalogue_gaps, account_logins
  TO tintwell_operator;

  GRANT UPDATE ON company_settings TO tintwell_operator;
  GRANT UPDATE (status, status_note) ON orders, redemptions TO tintwell_operator;
  GRANT UPDATE (
    customer_code, firm_name, contact_name, phone, email, role, active, deletion_requested_at
  ) ON accounts TO tintwell_operator;

  GRANT EXECUTE
  ON FUNCTION create_account, send_invitation, change_login_email, adjust_points, erase_account
  TO tintwell_operator;
END $$;
