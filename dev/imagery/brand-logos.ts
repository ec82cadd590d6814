interface Logo {
  wordmark: string;
  background: string;
  foreground: string;
  /** SVG path data, stroked within a 100-unit square. */
  mark: string;
}

export const BRAND_LOGOS = {
  haneul: {
    wordmark: 'HANEUL',
    background: '#1d5c4b',
    foreground: '#f1e9d2',
    mark: 'M32 22h36v36H32zM32 34h36M32 46h36M50 22v12M41 34v12M59 34v12M50 46v12',
  },
  doldam: {
    wordmark: 'DOLDAM',
    background: '#e7e2d8',
    foreground: '#3d403d',
    mark: 'M36 47h28a6 6 0 0 1 0 12H36a6 6 0 0 1 0-12zM41 33h18a5 5 0 0 1 0 10H41a5 5 0 0 1 0-10zM48 21h5a4 4 0 0 1 0 8h-5a4 4 0 0 1 0-8z',
  },
  onggi: {
    wordmark: 'ONGGI',
    background: '#b4623a',
    foreground: '#fbeedd',
    mark: 'M39 22h22M42 22v5c-14 6-12 22-1 32h18c11-10 13-26-1-32v-5M34 39q16 6 32 0',
  },
  namugyeol: {
    wordmark: 'NAMUGYEOL',
    background: '#e6cfa6',
    foreground: '#553619',
    mark: 'M32 34l18-13 18 13M32 46l18-13 18 13M32 58l18-13 18 13M50 21v38',
  },
  soopgil: {
    wordmark: 'SOOPGIL',
    background: '#40291b',
    foreground: '#e9cfa4',
    mark: 'M50 21a19 19 0 1 0 .1 0M49 29a12 12 0 1 0 .1 0M48 37a5 5 0 1 0 .1 0',
  },
  dalbit: {
    wordmark: 'DALBIT',
    background: '#1d2740',
    foreground: '#f3d48e',
    mark: 'M50 17v13M31 49a19 19 0 0 1 38 0zM44 53a6 6 0 0 0 12 0',
  },
  mulgyeol: {
    wordmark: 'MULGYEOL',
    background: '#dcebf0',
    foreground: '#1f4f6b',
    mark: 'M50 20c9 12 15 18 15 25a15 15 0 0 1-30 0c0-7 6-13 15-25zM42 45a8 8 0 0 0 8 8',
  },
  saekdong: {
    wordmark: 'SAEKDONG',
    background: '#f7eee0',
    foreground: '#b0452f',
    mark: 'M30 58V42a20 20 0 0 1 40 0v16M37 58V42a13 13 0 0 1 26 0v16M44 58V42a6 6 0 0 1 12 0v16',
  },
  mosi: {
    wordmark: 'MOSI',
    background: '#557880',
    foreground: '#f3ead3',
    mark: 'M32 30h36M32 40h36M32 50h36M40 22v36M50 22v36M60 22v36',
  },
  goyo: {
    wordmark: 'GOYO',
    background: '#f2f2ee',
    foreground: '#2f3a48',
    mark: 'M32 36v8M41 29v22M50 21v38M59 29v22M68 36v8',
  },
  baekun: {
    wordmark: 'BAEKUN',
    background: '#202224',
    foreground: '#e6e0d2',
    mark: 'M28 58l16-34 10 20 6-10 12 24zM44 24l-2 17 7 7-2 10',
  },
  daesup: {
    wordmark: 'DAESUP',
    background: '#cfd8bd',
    foreground: '#35492b',
    mark: 'M41 21v38M36 33h10M36 47h10M55 27v32M50 42h10M55 36q4-12 14-12q-2 11-14 12',
  },
} satisfies Record<string, Logo>;

export function drawLogo({ wordmark, background, foreground, mark }: Logo): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <path d="${mark}" fill="none" stroke="${foreground}" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round"/>
    <text x="50.5" y="77" text-anchor="middle" font-family="Noto Sans CJK KR, sans-serif" font-weight="700" font-size="9" letter-spacing="1" fill="${foreground}">${wordmark}</text>
  </svg>`;
}
