{{define "heading"}}Your sign-in code{{end}}
{{define "preheader"}}Enter it within {{.LifetimeMinutes}} minutes to open your garage.{{end}}
{{define "content"}}
<p style="margin:0 0 16px;">Enter this code in Tappet to open your garage.</p>
<div class="tint" style="padding:20px 0 20px 8px;border-radius:14px;background:#E3F2FD;color:#005F94;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center;">{{.Code}}</div>
<p class="muted" style="margin:16px 0 0;color:#5B6472;font-size:14px;line-height:20px;">It works once and expires in {{.LifetimeMinutes}} minutes. Keep it to yourself: we’ll never ask you for it.</p>
{{end}}
{{define "footer"}}Didn’t ask for a code? You can ignore this email. Nobody can sign in with just your address.{{end}}
