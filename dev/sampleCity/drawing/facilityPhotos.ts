import {mdiElevatorPassenger, mdiWheelchairAccessibility} from '@mdi/js';

function drawSign(x: number, y: number, icon: string): string {
  return `<g transform="translate(${x} ${y})">
    <rect width="36" height="36" rx="5" fill="#1663C7"/>
    <path d="${icon}" fill="#FFF" transform="translate(4 4) scale(1.17)"/></g>`;
}

function drawScene(wallColor: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="${wallColor}"/>
    <path d="M0 46H400M0 92H400M0 138H400M0 184H400" stroke="#000" stroke-opacity="0.05"/>
    <rect y="230" width="400" height="70" fill="#C9C5BC"/>
    <path d="M0 230H400M0 258H400M80 230 40 300M200 230V300M320 230 360 300" stroke="#B3AEA4"/>
    ${content}</svg>`;
}

const PLANT = `<circle cx="48" cy="168" r="30" fill="#6E9F62"/><circle cx="66" cy="186" r="20" fill="#5C8D52"/>
  <path d="M32 200H76L70 240H38Z" fill="#A9684A"/>`;

const LIFT = `<rect x="128" y="58" width="144" height="172" fill="#6F7983"/>
  <path d="M136 66H199V230H136ZM201 66H264V230H201Z" fill="#C5CDD4"/>
  <rect x="284" y="140" width="16" height="32" rx="3" fill="#48515A"/>
  <circle cx="292" cy="150" r="4" fill="#FFD866"/><circle cx="292" cy="162" r="4" fill="#FFF"/>
  <path d="M132 238H268L274 252H126Z" fill="#E8BE3A"/>${drawSign(284, 76, mdiElevatorPassenger)}`;

/** SVG illustrations that take the place of a surveyor's photos. */
export const FACILITY_PHOTOS = {
  lift: drawScene('#E4E9EC', PLANT + LIFT),
  liftBarrier: drawScene(
    '#E4E9EC',
    `${LIFT}<path d="M122 268V160M278 268V160" stroke="#48515A" stroke-width="7"/>
    <path d="M110 178H290M110 218H290" stroke="#FFF" stroke-width="22"/>
    <path d="M110 178H290M110 218H290" stroke="#D5402F" stroke-width="22" stroke-dasharray="20"/>`,
  ),
  ramp: drawScene(
    '#EBDCC6',
    `<rect x="286" y="58" width="88" height="142" fill="#48515A"/>
    <path d="M292 64H328V200H292ZM332 64H368V200H332Z" fill="#B5D6E4"/>
    <path d="M16 246 270 200H400V246Z" fill="#9B978F"/>
    <path d="M24 244V188L270 144V200M106 229V173M188 215V159M24 212 270 168" fill="none" stroke="#48515A" stroke-width="4" stroke-linejoin="round"/>
    ${drawSign(232, 76, mdiWheelchairAccessibility)}`,
  ),
  toiletDoor: drawScene(
    '#D9E8E4',
    `${PLANT}<rect x="136" y="48" width="136" height="182" fill="#FFF"/>
    <rect x="143" y="55" width="122" height="175" fill="#C39A6B"/>
    <rect x="143" y="204" width="122" height="26" fill="#C5CDD4"/>
    <path d="M160 156H248" stroke="#48515A" stroke-width="6" stroke-linecap="round"/>
    ${drawSign(186, 84, mdiWheelchairAccessibility)}`,
  ),
  toiletInterior: drawScene(
    '#CFE2EA',
    `<rect x="120" y="122" width="64" height="62" rx="7" fill="#FFF"/>
    <path d="M112 190H192Q190 222 170 228V252H134V228Q114 222 112 190Z" fill="#F4F6F8"/>
    <ellipse cx="152" cy="190" rx="41" ry="11" fill="#FFF" stroke="#C5CDD4" stroke-width="2"/>
    <path d="M84 100V168H36M212 150V200M212 160H236V186H212" fill="none" stroke="#27358F" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    <rect x="286" y="56" width="70" height="88" rx="6" fill="#EAF5FA" stroke="#FFF" stroke-width="4"/>
    <path d="M278 162H364Q360 188 321 188T278 162Z" fill="#FFF"/>
    <path d="M254 0V206" stroke="#D5402F" stroke-width="2"/><circle cx="254" cy="210" r="5" fill="#D5402F"/>`,
  ),
  parking: drawScene(
    '#DCE7D3',
    `<rect y="150" width="400" height="150" fill="#646A72"/>
    <path d="M130 162H270L330 288H70Z" fill="#2B69BD" stroke="#FFF" stroke-width="4"/>
    <path d="${mdiWheelchairAccessibility}" fill="#FFF" transform="translate(146 186) scale(4.6 3.4)"/>
    <path d="M200 150V80" stroke="#48515A" stroke-width="4"/>${drawSign(182, 48, mdiWheelchairAccessibility)}`,
  ),
};
