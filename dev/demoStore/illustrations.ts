/** Each function returns SVG elements for a 400 by 400 view box, standing on y = 330. */

export function drawHeadphones(color: string): string {
  const side = `
    <rect x="103" y="180" width="10" height="40" rx="5" fill="#C9CED3"/>
    <rect x="122" y="206" width="38" height="120" rx="19" fill="#1B2024"/>
    <rect x="86" y="212" width="52" height="108" rx="26" fill="${color}"/>
    <rect x="86" y="212" width="52" height="108" rx="26" fill="url(#shading)"/>
    <rect x="97" y="236" width="5" height="44" rx="2.5" fill="#fff" opacity=".35"/>`;
  return `
    <g fill="none" stroke-linecap="round">
      <path d="M142 124a78 78 0 0 1 116 0" stroke="#1B2024" stroke-width="22"/>
      <path d="M108 184v-10a92 92 0 0 1 184 0v10" stroke="${color}" stroke-width="20"/>
      <path d="M130 110a95 95 0 0 1 62-30" stroke="#fff" stroke-width="4" opacity=".35"/>
    </g>
    ${side}<g transform="matrix(-1 0 0 1 400 0)">${side}</g>`;
}

export function drawWatch(color: string): string {
  const rings = ['#FF5A6E', '#B6F04B', '#4FD8F0'].map(
    (ringColor, index) => `
      <circle r="${44 - index * 13}" stroke="${ringColor}" opacity=".2"/>
      <circle r="${44 - index * 13}" stroke="${ringColor}" pathLength="10" stroke-dasharray="${8 - index * 1.4} 10"/>`,
  );
  return `
    <rect x="156" y="66" width="88" height="264" rx="30" fill="${color}"/>
    <rect x="156" y="66" width="88" height="264" rx="30" fill="url(#shading)"/>
    <rect x="264" y="160" width="14" height="28" rx="5" fill="#8D959C"/>
    <rect x="130" y="116" width="140" height="164" rx="40" fill="#B9C0C6"/>
    <rect x="135" y="121" width="130" height="154" rx="36" fill="#0D1114"/>
    <g transform="translate(200 198) rotate(-90)" fill="none" stroke-width="10" stroke-linecap="round">
      ${rings.join('')}
    </g>`;
}

export function drawSpeaker(color: string): string {
  const body = 'x="62" y="168" width="276" height="156" rx="56"';
  return `
    <pattern id="grille" width="7" height="7" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <circle cx="3.5" cy="3.5" r="1.6" opacity=".28"/>
    </pattern>
    <path d="M128 180c0-110 144-110 144 0" fill="none" stroke="#B9814F" stroke-width="14"/>
    <path d="M116 326h30m108 0h30" stroke="#1B2024" stroke-width="10" stroke-linecap="round"/>
    <rect ${body} fill="${color}"/>
    <rect x="76" y="182" width="248" height="128" rx="44" fill="url(#grille)"/>
    <rect ${body} fill="url(#shading)"/>
    <circle cx="200" cy="246" r="28" fill="#fff"/>
    <path d="M192 233l22 13-22 13z" fill="${color}"/>
    <path d="M112 246h26m124 0h26m-13-13v26" stroke="#fff" stroke-width="7" stroke-linecap="round"/>`;
}

export function drawBottle(color: string): string {
  const body =
    'd="M174 124h52c0 18 26 18 26 48v138q0 20-20 20h-64q-20 0-20-20V172c0-30 26-30 26-48z"';
  return `
    <rect x="180" y="56" width="40" height="56" rx="18" fill="none" stroke="#1B2024" stroke-width="9"/>
    <rect x="174" y="112" width="52" height="14" fill="#C9CED3"/>
    <rect x="168" y="88" width="64" height="28" rx="8" fill="#1B2024"/>
    <path ${body} fill="${color}"/>
    <path ${body} fill="url(#shading)"/>
    <rect x="161" y="176" width="7" height="120" rx="3.5" fill="#fff" opacity=".35"/>
    <path d="M184 246l13-22 9 14 6-8 10 16z" fill="#fff" opacity=".9"/>`;
}

export function drawBackpack(color: string): string {
  const body = 'd="M116 172q0-76 84-76t84 76v130q0 28-28 28H144q-28 0-28-28z"';
  return `
    <rect x="176" y="70" width="48" height="56" rx="20" fill="none" stroke="#6B4528" stroke-width="9"/>
    <rect x="98" y="232" width="204" height="86" rx="18" fill="#6B4528"/>
    <path ${body} fill="${color}"/>
    <rect x="140" y="228" width="120" height="80" rx="16" opacity=".14"/>
    <path d="M134 200v-26q0-60 66-60t66 60v26M140 252h120" fill="none" stroke="#3A2A1A" stroke-width="3"/>
    <path ${body} fill="url(#shading)"/>
    <path d="M238 254v18M266 200v16" stroke="#fff" stroke-width="6" stroke-linecap="round"/>
    <rect x="185" y="158" width="30" height="30" rx="5" fill="#6B4528" transform="rotate(45 200 173)"/>
    <path d="M195 167v12m10-12v12" stroke="${color}" stroke-width="3" stroke-linecap="round"/>`;
}

export function drawLamp(color: string): string {
  const shade = 'd="M96 186a104 104 0 0 1 208 0z"';
  return `
    <ellipse cx="200" cy="226" rx="104" ry="56" fill="#FFF6D6" filter="url(#blur)"/>
    <rect x="193" y="186" width="14" height="132" fill="#C99A4B"/>
    <path d="M142 330q0-22 58-22t58 22z" fill="${color}"/>
    <path ${shade} fill="${color}"/>
    <path ${shade} fill="url(#shading)"/>
    <ellipse cx="200" cy="186" rx="104" ry="10" fill="#FFE9A8"/>
    <path d="M124 146a86 86 0 0 1 52-43" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" opacity=".35"/>
    <path d="M246 192v48" stroke="#C99A4B" stroke-width="2"/>
    <circle cx="246" cy="244" r="6" fill="#C99A4B"/>`;
}

export function drawLogo(): string {
  return `
    <rect width="400" height="400" fill="#C8553D"/>
    <circle cx="268" cy="136" r="36" fill="#FFC940"/>
    <path d="M180 284l72-96 72 96z" fill="#F9C9B4"/>
    <path d="M76 284l96-152 96 152z" fill="#fff"/>`;
}

/** Puts a product on a lit backdrop with a contact shadow. */
export function drawScene(product: string, backgroundColor: string): string {
  return `
    <linearGradient id="shading">
      <stop stop-color="#fff" stop-opacity=".18"/>
      <stop offset=".45" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".45" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".24"/>
    </linearGradient>
    <radialGradient id="light">
      <stop stop-color="#fff" stop-opacity=".7"/>
      <stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="9"/></filter>
    <rect width="400" height="400" fill="${backgroundColor}"/>
    <circle cx="170" cy="160" r="250" fill="url(#light)"/>
    <ellipse cx="206" cy="333" rx="100" ry="9" opacity=".32" filter="url(#blur)"/>
    ${product}`;
}
