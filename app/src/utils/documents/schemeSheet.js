import { colors } from '../../constants/theme';
import { ZONE_LABELS } from '../../constants/zones';
import { formatFullDate } from '../dates';
import { joinDetails } from '../format';
import { listPaintedZones } from '../schemes';
import { html, trustMarkup } from './html';
import { createDocument } from './layout';

const STYLES = `
  .room { margin: 1.2em 0; overflow: hidden; border: 1px solid ${colors.border}; border-radius: 1em; }
  .room svg { display: block; width: 100%; }
  .shades { display: flex; gap: 1.2em; break-inside: avoid; }
  .shade { flex: 1; }
  .shade .swatch { height: 5em; margin-bottom: 0.5em; }
  .shade-name { font-size: 1.15em; font-weight: 600; line-height: 1.25; }
  .note { margin-top: 1.2em; padding-top: 0.8em; border-top: 1px solid ${colors.border}; font-size: 0.9em; }
`;

function renderShade(zone, shade) {
  return html`<div class="shade">
    <div class="swatch" style="background: ${shade.hex}"></div>
    <p class="muted">${ZONE_LABELS[zone]}</p>
    <p class="shade-name">${shade.name}</p>
    <p>${shade.code}</p>
  </div>`;
}

/** A page for the dealer's customer. `roomSvg` is not escaped, so it must come from `renderRoomSvg`. */
export function createSchemeSheet({ name, roomName, roomSvg, shadesByZone, account, date }) {
  const title = name ?? 'Colour scheme';
  return createDocument({
    title,
    headerNote: joinDetails(account?.firmName, account?.phone),
    styles: STYLES,
    body: html`<h1>${title}</h1>
      <p class="muted">${joinDetails(roomName, formatFullDate(date))}</p>
      <div class="room">${trustMarkup(roomSvg)}</div>
      <div class="shades">
        ${listPaintedZones(shadesByZone).map((zone) => renderShade(zone, shadesByZone[zone]))}
      </div>
      <p class="note muted">
        Printed and screen colours are approximate. Check each shade on the fan deck before you buy.
      </p>`,
  });
}
