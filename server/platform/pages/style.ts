import { PAGE_FONTS } from '@vouch/contract/rules/page-fonts';
import { PALETTE as color } from '@vouch/contract/rules/palette';

const fontFaces = PAGE_FONTS.map(
  ({ file, family, weight }) =>
    `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url(/app/fonts/${file}.ttf)}`,
);

export const PAGE_STYLE = `
${fontFaces.join('\n')}
*{box-sizing:border-box}
body{margin:0;background:${color.page};color:${color.heading};font:15px/1.5 "Open Sans",system-ui,sans-serif;overflow-wrap:anywhere}
header{background:${color.ink};color:${color.card};padding:20px 12px;text-align:center;font:300 22px Poppins,system-ui,sans-serif;letter-spacing:.4em}
.demo{margin:0;padding:4px 12px;background:${color.coinTint};color:${color.coinInk};font-size:12px;font-weight:600;text-align:center}
main{max-width:560px;margin:0 auto;padding:12px}
footer{padding:4px 12px 24px;text-align:center;font-size:12px}
footer a{display:inline-block;padding:13px 8px;color:${color.secondary}}
a{color:${color.link}}
h1{font-size:21px;line-height:1.3;margin:0 0 8px}
h2{font-size:16px;margin:0 0 8px}
p,ul{margin:0 0 12px}
ul{padding-left:20px}
.card{background:${color.card};border-radius:16px;padding:16px;margin-bottom:8px;box-shadow:0 2px 8px #0000001f}
.card>:last-child,.strip>:last-child,.notice>:last-child{margin-bottom:0}
.strip{border:1px solid ${color.line};border-radius:8px;padding:12px;margin-bottom:12px}
.notice{background:${color.noticeTint};border-radius:12px;padding:12px;margin-bottom:12px}
.quote{white-space:pre-wrap}
.meta{color:${color.secondary};font-size:12px}
.coins{display:inline-block;background:${color.coinTint};color:${color.coinInk};border-radius:16px;padding:4px 12px;font-weight:600}
.problem{color:${color.danger}}
.good{color:${color.success}}
label{display:block;font-weight:600;margin-bottom:4px}
input:not([type=radio],[type=checkbox]){width:100%;min-height:48px;margin-bottom:12px;padding:0 12px;border:1px solid ${color.secondary};border-radius:12px;font:inherit;font-size:16px}
button,.button{display:block;width:100%;min-height:48px;margin-top:8px;padding:12px;border:0;border-radius:12px;background:${color.ink};color:${color.card};font:inherit;font-size:16px;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.grey{background:${color.line};color:${color.heading}}
.danger{background:${color.danger}}
button:active,.button:active{opacity:.7}
`;
