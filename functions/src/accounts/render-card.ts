import { escape } from 'es-toolkit';

import type { Language } from '@/domain/catalog';
import { themes } from '@/theme/tokens';

const { colors } = themes.light;

export interface CardLink {
  label: string;
  url: string;
}

export interface Card {
  language: Language;
  appName: string;
  heading: string;
  body: string;
  action: CardLink;
  footnote: string;
  footerLink?: CardLink;
}

function renderLink({ label, url }: CardLink, style: string): string {
  return `<a href="${escape(url)}" style="${style}">${escape(label)}</a>`;
}

/** The sign-in mail and its landing page. Styles are inline, because mail programs drop style sheets. */
export function renderCard({ language, appName, heading, body, action, footnote, footerLink }: Card): string {
  const actionStyle = `display:block;padding:15px 16px;border-radius:14px;background:${colors.primary};color:${colors.surface};font-size:16px;font-weight:700;text-align:center;text-decoration:none`;
  const footerStyle = `display:inline-block;margin-top:12px;padding:12px 16px;color:${colors.primary};font-weight:700`;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(heading)} · ${escape(appName)}</title>
</head>
<body style="margin:0;background:${colors.background}">
<div style="max-width:420px;margin:0 auto;padding:48px 20px;color:${colors.text};font:15px/22px -apple-system,'Apple SD Gothic Neo',Roboto,'Malgun Gothic',sans-serif;word-break:keep-all;text-align:center">
<div style="overflow:hidden;border:1px solid ${colors.border};border-radius:24px;background:${colors.surface};text-align:left">
<div style="padding:56px 24px 24px;background:${colors.primary};background-image:linear-gradient(135deg,${colors.heroStart},${colors.primary} 55%,${colors.heroEnd});color:${colors.logoMark};font-size:30px;font-weight:800;line-height:36px">
<svg width="54" height="54" viewBox="-30 -30 60 60" fill="none" stroke="${colors.logoMark}" stroke-width="5.4" stroke-linecap="round" aria-hidden="true" style="display:block;margin-bottom:8px"><path d="M-27-14.5c9-7 17-6 27-1.5s18 5.5 27-1.5M-27 1.5c9-7 17-6 27-1.5s18 5.5 27-1.5M-27 17.5c9-7 17-6 27-1.5s18 5.5 27-1.5"/></svg>
${escape(appName)}
</div>
<div style="padding:24px">
<h1 style="margin:0 0 8px;font-size:23px;font-weight:800;line-height:29px">${escape(heading)}</h1>
<p style="margin:0 0 24px">${escape(body)}</p>
${renderLink(action, actionStyle)}
<p style="margin:20px 0 0;color:${colors.textMuted};font-size:13px;line-height:19px">${escape(footnote)}</p>
</div>
</div>
${footerLink ? renderLink(footerLink, footerStyle) : ''}
</div>
</body>
</html>`;
}
