<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>{{template "heading" .}}</title>
<style>
  @media (prefers-color-scheme: dark) {
    .page { background: #0B1220 !important; }
    .header { background: linear-gradient(135deg, #04507F, #02244F) !important; }
    .card { background: #162033 !important; border-color: #27344A !important; }
    .text { color: #F1F5F9 !important; }
    .muted, .muted a { color: #9CA9BC !important; }
    .tint { background: #12324A !important; color: #7DD3F7 !important; }
    .overdue { background: #431A1F !important; color: #FCA5A5 !important; }
    .due-soon { background: #3D2F10 !important; color: #FCD34D !important; }
    .divider { border-color: #27344A !important; }
    .button { background: #4CC3F0 !important; color: #06233A !important; }
  }
</style>
</head>
<body class="page" style="margin:0;padding:0;background:#F8FAFC;">
<div style="display:none;max-height:0;overflow:hidden;">{{template "preheader" .}}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" style="background:#F8FAFC;">
  <tr><td align="center" style="padding:16px;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;text-align:left;font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;">
      <tr><td class="header" bgcolor="#0077B6" style="padding:24px;border-radius:16px 16px 0 0;background-color:#0077B6;background-image:linear-gradient(135deg,#0077B6,#023E8A);color:#FFFFFF;">
        <div style="font-size:14px;line-height:20px;font-weight:700;letter-spacing:2px;text-transform:uppercase;">Tappet</div>
        <h1 style="margin:12px 0 0;font-size:28px;line-height:34px;font-weight:800;color:#FFFFFF;text-wrap:balance;">{{template "heading" .}}</h1>
      </td></tr>
      <tr><td class="card text" style="padding:24px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF;color:#1F2937;font-size:16px;line-height:24px;">
        {{template "content" .}}
      </td></tr>
      <tr><td class="muted" style="padding:20px 24px;color:#5B6472;font-size:13px;line-height:20px;text-align:center;">
        {{template "footer" .}}
      </td></tr>
    </table>
  </td></tr>
</table>
</body>
</html>
{{- define "button"}}<a class="button" href="{{.URL}}" style="display:block;padding:14px 20px;border-radius:14px;background:#0077B6;color:#FFFFFF;font-size:16px;line-height:22px;font-weight:700;text-align:center;text-decoration:none;">{{.Label}}</a>{{end}}
