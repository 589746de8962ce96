import type { Locale } from '../me/schemas';
import type { MailContent } from './mailer';

type MailText = Record<'subject' | 'heading' | 'instruction' | 'validity' | 'footer', string>;

const TEXT_BY_LOCALE: Record<Locale, (code: string, lifetimeMin: number) => MailText> = {
  en: (code, lifetimeMin) => ({
    subject: `${code} is your Pacelight sign-in code`,
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Pacelight and you’re in.',
    validity: `It works once, for the next ${lifetimeMin} minutes. Don’t share it with anyone.`,
    footer: 'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it.',
  }),
  tr: (code, lifetimeMin) => ({
    subject: `Pacelight giriş kodun: ${code}`,
    heading: 'Giriş kodun hazır',
    instruction: 'Giriş yapmak için bu kodu Pacelight’a yazman yeterli.',
    validity: `Kod tek kullanımlık ve ${lifetimeMin} dakika geçerli. Kimseyle paylaşma.`,
    footer:
      'Kodu sen istemediysen bu e-postayı yok sayabilirsin. Kod olmadan kimse hesabına giremez.',
  }),
};

const SANS_FONTS = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MONOSPACE_FONTS = "'SF Mono',Menlo,Consolas,monospace";

/** Tables and inline styles, because mail clients drop style sheets and flexbox. */
function renderHtml(locale: Locale, code: string, text: MailText): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${text.subject}</title>
</head>
<body style="margin:0;background:#060709">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#060709">
<tr><td align="center" style="padding:40px 20px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${SANS_FONTS}">
<tr><td style="padding-bottom:32px;color:#C8FF3D;font-size:20px;font-weight:800">Pacelight</td></tr>
<tr><td><h1 style="margin:0;color:#F4F6F8;font-size:28px;line-height:34px">${text.heading}</h1></td></tr>
<tr><td style="padding:8px 0 24px;color:#B9C0CC;font-size:16px;line-height:24px">${text.instruction}</td></tr>
<tr><td align="center" bgcolor="#111318" style="padding:24px 0 24px 8px;border:1px solid #262A33;border-radius:20px;color:#C8FF3D;font-family:${MONOSPACE_FONTS};font-size:40px;font-weight:700;letter-spacing:8px">${code}</td></tr>
<tr><td style="padding:24px 0 32px;color:#B9C0CC;font-size:16px;line-height:24px">${text.validity}</td></tr>
<tr><td style="padding-top:20px;border-top:1px solid #262A33;color:#8A93A3;font-size:13px;line-height:20px">${text.footer}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>`;
}

export function renderSignInCodeMail(
  locale: Locale,
  code: string,
  lifetimeMin: number,
): MailContent {
  const text = TEXT_BY_LOCALE[locale](code, lifetimeMin);
  return {
    subject: text.subject,
    text: [text.instruction, code, text.validity, text.footer].join('\n\n'),
    html: renderHtml(locale, code, text),
  };
}
