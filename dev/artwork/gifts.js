const { drawShadow } = require('./svg');

function drawSpeakerCone(x) {
  return `
    <circle cx="${x}" cy="64" r="14" fill="#4A505A"/>
    <circle cx="${x}" cy="64" r="10.5" fill="#3A3F48"/>
    <circle cx="${x}" cy="64" r="5.5" fill="#D0784C"/>`;
}

function drawTiffinTier(y) {
  return `
    <rect x="29" y="${y}" width="42" height="18" rx="5" fill="#C9CDD3"/>
    <rect x="63" y="${y}" width="8" height="18" rx="4" fill="#0000000f"/>
    <rect x="35" y="${y + 6}" width="3.5" height="9" rx="1.7" fill="#ffffff90"/>
    <rect x="27.5" y="${y}" width="45" height="3.5" rx="1.7" fill="#DDA93F"/>`;
}

function drawClockMark(hour) {
  return `<path d="M50 18v${hour % 3 === 0 ? 5 : 2.5}" transform="rotate(${hour * 30} 50 46)"/>`;
}

// Each gift stands in a 100 by 100 view box.
const GIFT_DRAWINGS = {
  'Steel flask': `
    ${drawShadow(26)}
    <rect x="41" y="9" width="18" height="13" rx="3" fill="#9AA0A8"/>
    <path d="M45.5 12v6M50 12v6M54.5 12v6" stroke="#ffffff55" stroke-linecap="round"/>
    <path d="M41 21h18q7 6 7 15V82q0 7-7 7H41q-7 0-7-7V36q0-9 7-15Z" fill="#2F6F6A"/>
    <rect x="34" y="56" width="32" height="8" fill="#E9C46A"/>
    <path d="M56 21h3q7 6 7 15V82q0 7-7 7h-3q5-1 5-7V36q0-9-5-15Z" fill="#0000001c"/>
    <rect x="38" y="37" width="3.6" height="44" rx="1.8" fill="#ffffff45"/>`,
  'Monsoon umbrella': `
    ${drawShadow(24)}
    <path d="M50 9V76" stroke="#8D9199" stroke-width="2.2" stroke-linecap="round"/>
    <path d="M50 72v8a6.5 6.5 0 0 1-13 0" fill="none" stroke="#8A5A2B" stroke-width="4.2"
      stroke-linecap="round"/>
    <path d="M10 51C12 26 30 14 50 14S88 26 90 51q-8-7-16 0L50 20L26 51q-8-7-16 0Z" fill="#14365C"/>
    <path d="M26 51Q27 22 50 14Q73 22 74 51q-8-7-15 0L50 20L41 51q-7-7-15 0Z" fill="#4F8A8B"/>
    <path d="M41 51Q40 26 50 14Q60 26 59 51q-9-7-18 0Z" fill="#E9C46A"/>`,
  'Tiffin carrier': `
    ${drawShadow(30)}
    <path d="M25.5 80V32q0-18 18-18h13q18 0 18 18V80" fill="none" stroke="#8D9199"
      stroke-width="2.6" stroke-linecap="round"/>
    <path d="M25.5 80h49M25.5 43h49" stroke="#8D9199" stroke-width="2.6"/>
    <rect x="39" y="11" width="22" height="6" rx="3" fill="#14365C"/>
    <rect x="46" y="23" width="8" height="6" rx="2" fill="#8D9199"/>
    <path d="M30 35q2-8 20-8t20 8Z" fill="#B4B8BE"/>
    ${[35, 53, 71].map(drawTiffinTier).join('')}`,
  'Shop wall clock': `
    ${drawShadow(26)}
    <circle cx="50" cy="46" r="36" fill="#C47A5A"/>
    <circle cx="50" cy="46" r="31" fill="#FBFAF6" stroke="#A96446"/>
    <g stroke="#14365C" stroke-width="1.4" stroke-linecap="round">
      ${Array.from({ length: 12 }, (_, hour) => drawClockMark(hour)).join('')}
      <path d="M50 46L38 38" stroke-width="3"/>
      <path d="M50 46L68 35" stroke-width="2.2"/>
    </g>
    <circle cx="50" cy="46" r="2.8" fill="#DDA93F"/>
    <text x="50" y="61" text-anchor="middle" font-family="Fraunces" font-size="6.5"
      fill="#14365C">Tintwell</text>`,
  'Work backpack': `
    ${drawShadow(32)}
    <path d="M42 21q0-10 8-10t8 10" fill="none" stroke="#14365C" stroke-width="4"/>
    <rect x="19.5" y="58" width="61" height="25" rx="5" fill="#14365C"/>
    <path d="M25 43a25 25 0 0 1 50 0V81q0 8-8 8H33q-8 0-8-8Z" fill="#2C5585"/>
    <path d="M31 47V43a19 19 0 0 1 38 0v4" fill="none" stroke="#14365C" stroke-width="1.4"/>
    <rect x="67.6" y="45" width="2.8" height="6" rx="1.4" fill="#E9C46A"/>
    <rect x="46" y="37" width="8" height="8" rx="1.5" fill="#C47A5A" transform="rotate(45 50 41)"/>
    <rect x="33" y="57" width="34" height="25" rx="5" fill="#14365C"/>
    <path d="M38 64H62v4" fill="none" stroke="#E9C46A" stroke-width="1.8" stroke-linecap="round"/>`,
  'Tool box': `
    ${drawShadow(40)}
    <rect x="36" y="22" width="28" height="20" rx="3" fill="none" stroke="#2A2D34" stroke-width="5"/>
    <rect x="13" y="36" width="74" height="52" rx="6" fill="#B9503A"/>
    <path d="M13 54V42q0-6 6-6H81q6 0 6 6V54Z" fill="#ffffff1a"/>
    <rect x="13" y="53" width="74" height="3.5" fill="#8A3626"/>
    <rect x="27" y="48" width="8" height="14" rx="2" fill="#E3E3DF"/>
    <rect x="65" y="48" width="8" height="14" rx="2" fill="#E3E3DF"/>
    <path d="M24 74H76M24 80H76" stroke="#00000020" stroke-width="2" stroke-linecap="round"/>`,
  'Site speaker': `
    ${drawShadow(38)}
    <path d="M29 43Q50 6 71 43" fill="none" stroke="#D0784C" stroke-width="4.5"/>
    <path d="M42 40h3M48.5 40h3M55 40h3" stroke="#8D9199" stroke-width="3"/>
    <rect x="11" y="40" width="78" height="48" rx="17" fill="#2A2D34"/>
    ${[32, 68].map(drawSpeakerCone).join('')}
    <circle cx="50" cy="48" r="1.5" fill="#A9C7BF"/>`,
  'Cordless drill': `
    ${drawShadow(32)}
    <path d="M7 31H22" stroke="#9AA0A8" stroke-width="2.6" stroke-linecap="round"/>
    <path d="M20 27l6-3H36V38H26l-6-3Z" fill="#2A2D34"/>
    <rect x="32" y="21" width="10" height="20" rx="2" fill="#9AA0A8"/>
    <rect x="48" y="44" width="10" height="9" rx="3" fill="#B9503A"/>
    <path d="M53 42H70L75 76H58Z" fill="#DDA93F"/>
    <path d="M61 47h9.7L74.4 72H65Z" fill="#2A2D34"/>
    <path d="M44 17H75q12 0 12 14T75 45H44q-5 0-5-5V22q0-5 5-5Z" fill="#DDA93F"/>
    <rect x="46" y="27" width="22" height="8" rx="2" fill="#2A2D34"/>
    <path d="M75 26h6M75 31h7M75 36h6" stroke="#8A5A0B" stroke-width="1.6" stroke-linecap="round"/>
    <path d="M46 78q0-6 6-6H75q5 0 5 6Z" fill="#DDA93F"/>
    <rect x="42" y="77" width="40" height="12" rx="3" fill="#2A2D34"/>
    <path d="M48 83h2M53 83h2M58 83h2" stroke="#A9C7BF" stroke-width="2"/>`,
};

module.exports = { GIFT_DRAWINGS };
