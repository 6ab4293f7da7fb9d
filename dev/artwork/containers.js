const { drawShadow } = require('./svg');

// Each container stands in a 100 by 100 view box. Its label is { color, title, caption }.

function drawLabelText({ color, title, caption = '' }, { top, captionTop, width }) {
  const titleSize = Math.min(5, (width * 1.28) / title.length);
  return `
    <g text-anchor="middle" fill="#fff" font-family="Inter">
      <text x="50" y="${top}" font-family="Fraunces" font-size="${width * 0.225}">Tintwell</text>
      <text x="50" y="${top + 8.5}" font-size="${titleSize}" letter-spacing=".4">
        ${title.toUpperCase()}
      </text>
      <text x="50" y="${captionTop}" font-size="3.6" letter-spacing=".3" fill="${color}">
        ${caption.toUpperCase()}
      </text>
    </g>`;
}

function drawCan(label) {
  return `
    ${drawShadow(33)}
    <clipPath id="can"><path d="M21 24V82a29 7 0 0 0 58 0V24Z"/></clipPath>
    <g clip-path="url(#can)">
      <rect width="100" height="100" fill="#D9DBDE"/>
      <path d="M21 30a29 7 0 0 0 58 0V78a29 7 0 0 1-58 0Z" fill="${label.color}"/>
      <path d="M21 66Q38 78 54 70T79 66V78a29 7 0 0 1-58 0Z" fill="#fff" opacity=".9"/>
      <rect x="70" width="9" height="100" fill="#0000001c"/>
      <rect x="25" width="5" height="100" fill="#ffffff2b"/>
    </g>
    <ellipse cx="50" cy="24" rx="30" ry="7.5" fill="#C3C6CB"/>
    <ellipse cx="50" cy="23.5" rx="25" ry="5.3" fill="#ECEDEF"/>
    <path d="M20 38Q14 4 50 5T80 38" fill="none" stroke="#8D9199" stroke-width="1.4"/>
    <path d="M20.4 37v2.5M79.6 37v2.5" stroke="#8D9199" stroke-width="2.6" stroke-linecap="round"/>
    ${drawLabelText(label, { top: 52, captionTop: 81, width: 49 })}`;
}

function drawBucket(label) {
  return `
    ${drawShadow(31)}
    <path d="M18 33Q12 5 50 5T82 33" fill="none" stroke="#8D9199" stroke-width="1.4"/>
    <rect x="40" y="3" width="20" height="4.2" rx="2.1" fill="${label.color}"/>
    <clipPath id="bucket"><path d="M18 24L24 83a26 6.5 0 0 0 52 0L82 24Z"/></clipPath>
    <g clip-path="url(#bucket)">
      <rect width="100" height="100" fill="#DFE1E3"/>
      <path d="M18 29a32 7.5 0 0 0 64 0" fill="none" stroke="#C3C6CB"/>
      <path d="M18 32.5a32 7.5 0 0 0 64 0L77 79a27 6.5 0 0 1-54 0Z" fill="${label.color}"/>
      <path d="M20 67Q38 79 54 71T80 68L77 79a27 6.5 0 0 1-54 0Z" fill="#fff" opacity=".9"/>
      <path d="M73 24L68 92H84V24Z" fill="#0000001c"/>
      <path d="M22.5 24L28.5 92H33L27.5 24Z" fill="#ffffff2b"/>
    </g>
    <path d="M16.5 21.5v4a33.5 8 0 0 0 67 0v-4a33.5 8 0 0 0-67 0Z" fill="${label.color}"/>
    <ellipse cx="50" cy="21.5" rx="33.5" ry="8" fill="#ffffff40"/>
    <ellipse cx="50" cy="21.5" rx="28" ry="5.6" fill="#00000018"/>
    ${drawLabelText(label, { top: 54, captionTop: 81.5, width: 47 })}`;
}

function drawTin(label) {
  return `
    ${drawShadow(35)}
    <clipPath id="tin"><path d="M19 26V82a31 7.5 0 0 0 62 0V26Z"/></clipPath>
    <path d="M18 81v1.5a32 7.8 0 0 0 64 0V81Z" fill="#B4B8BE"/>
    <g clip-path="url(#tin)">
      <rect width="100" height="100" fill="#D9DBDE"/>
      <path d="M19 29a31 7.5 0 0 0 62 0V79.5a31 7.5 0 0 1-62 0Z" fill="${label.color}"/>
      <path d="M19 67Q37 79 54 71T81 67V79.5a31 7.5 0 0 1-62 0Z" fill="#fff" opacity=".9"/>
      <path d="M19 67Q37 79 54 71T81 67" fill="none" stroke="#E9C46A" stroke-width="1.6"/>
      <rect x="72" width="9" height="100" fill="#0000001c"/>
      <rect x="22.5" width="5" height="100" fill="#ffffff2b"/>
    </g>
    <ellipse cx="50" cy="26" rx="32" ry="8" fill="#C3C6CB"/>
    <ellipse cx="50" cy="25.7" rx="28" ry="6.2" fill="#9EA3AB"/>
    <ellipse cx="50" cy="24.8" rx="26.5" ry="5.7" fill="#ECEDEF"/>
    <ellipse cx="50" cy="24.8" rx="14" ry="2.8" fill="${label.color}"/>
    ${drawLabelText(label, { top: 52.5, captionTop: 82.5, width: 51 })}`;
}

function drawJerrycan(label) {
  const outline =
    'M31 89q-6 0-6-6V31q0-5 4-8l3-2h14l6-8q1.5-2 4-2h11q8 0 8 8V83q0 6-6 6Z' +
    'M57 17l-5 7.5H66q3 0 3-3V20q0-3-3-3Z';
  return `
    ${drawShadow(31)}
    <rect x="33" y="17" width="11" height="5" fill="#B4B8BE"/>
    <rect x="31.5" y="11" width="14" height="8" rx="1.8" fill="${label.color}"/>
    <path d="M35 12.5v5M38.5 12.5v5M42 12.5v5" stroke="#ffffff40"/>
    <clipPath id="jerrycan"><path d="${outline}" clip-rule="evenodd"/></clipPath>
    <g clip-path="url(#jerrycan)">
      <rect width="100" height="100" fill="#D3D6DA"/>
      <rect y="34" width="100" height="49" fill="${label.color}"/>
      <path d="M25 66Q40 76 54 69T75 66V83H25Z" fill="#fff" opacity=".9"/>
      <rect x="69" width="6" height="100" fill="#0000001c"/>
      <rect x="27.5" width="4" height="100" fill="#ffffff2b"/>
    </g>
    ${drawLabelText(label, { top: 49, captionTop: 79, width: 42 })}`;
}

module.exports = { drawBucket, drawCan, drawJerrycan, drawTin };
