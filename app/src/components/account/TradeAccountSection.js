import { StyleSheet } from 'react-native';
import { ROLE_LABELS } from '../../constants/roles';
import { spacing } from '../../constants/theme';
import AmountRow from '../AmountRow';
import AppText from '../AppText';
import Card from '../Card';
import Section from '../Section';

export default function TradeAccountSection({ account }) {
  return (
    <Section title="Trade account">
      <Card isPadded style={styles.card}>
        <AmountRow title="E-mail" value={account.email} />
        <AmountRow title="Role" value={ROLE_LABELS[account.role]} />
        <AmountRow title="Customer code" value={account.customerCode} />
      </Card>
      <AppText variant="caption" color="textMuted">
        Your sales office can change these for you.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
