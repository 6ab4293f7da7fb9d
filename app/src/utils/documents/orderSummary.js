import { formatFullDate, formatTime } from '../dates';
import { formatAddress, formatItemDetails, formatItemTitle, joinDetails } from '../format';
import { html } from './html';
import { createDocument } from './layout';

const STYLES = `
  .columns { display: flex; gap: 24pt; margin-bottom: 16pt; }
  .columns > div { flex: 1; min-width: 0; }
  .columns p { margin: 0 0 2pt; }
  .totals { width: 45%; margin-left: auto; break-inside: avoid; white-space: nowrap; }
  .total { font-size: 13pt; font-weight: 700; }
  .note { white-space: pre-wrap; }
  .disclaimer { margin-top: 16pt; font-size: 0.9em; }
`;

function renderEvent({ status, at }) {
  return html`<p>${status} <span class="muted">${formatFullDate(at)}, ${formatTime(at)}</span></p>`;
}

function renderLine(line, formatCurrency) {
  return html`<tr>
    <td>
      ${formatItemTitle(line)}
      <div class="muted">${formatItemDetails(line)}</div>
    </td>
    <td class="numeric">${line.quantity}</td>
    <td class="numeric">${formatCurrency(line.unitPrice)}</td>
    <td class="numeric">${formatCurrency(line.lineTotal)}</td>
  </tr>`;
}

export function createOrderSummary({ order, account, formatCurrency }) {
  const body = html`
    <h1>Order ${order.number}</h1>
    <div class="columns">
      <div>
        <h2>Deliver to</h2>
        <p>${order.addressSnapshot.label}</p>
        <p class="muted">${formatAddress(order.addressSnapshot)}</p>
      </div>
      <div>
        <h2>Status</h2>
        ${order.events.map(renderEvent)}
      </div>
    </div>
    <table>
      <thead>
        <tr>
          <th>Item</th>
          <th class="numeric">Packs</th>
          <th class="numeric">Each</th>
          <th class="numeric">Amount</th>
        </tr>
      </thead>
      ${order.lines.map((line) => renderLine(line, formatCurrency))}
    </table>
    <table class="totals">
      <tr>
        <td>Subtotal</td>
        <td class="numeric">${formatCurrency(order.subtotal)}</td>
      </tr>
      <tr>
        <td>Tax</td>
        <td class="numeric">${formatCurrency(order.tax)}</td>
      </tr>
      <tr class="total">
        <td>Total</td>
        <td class="numeric">${formatCurrency(order.total)}</td>
      </tr>
    </table>
    ${
      order.note &&
      html`<h2>Note</h2>
        <p class="note">${order.note}</p>`
    }
    <p class="disclaimer muted">This is an order summary, not a tax invoice.</p>
  `;
  const headerNote = joinDetails(account?.firmName, account?.customerCode);
  return createDocument({ title: order.number, headerNote, body, styles: STYLES });
}
