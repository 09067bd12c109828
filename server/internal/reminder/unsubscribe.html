{{define "heading" -}}
{{if eq .Subscription "active"}}Stop reminder emails?
{{- else if eq .Subscription "ended"}}Reminder emails are off
{{- else}}This link no longer works
{{- end}}
{{- end}}

{{define "preheader"}}{{end}}

{{define "content"}}
{{if eq .Subscription "active"}}
<p style="margin:0 0 20px;">Tappet will stop emailing you about due jobs and check-ins. Your garage and your phone’s notifications stay as they are.</p>
<form method="post" style="margin:0;">
  <button class="button" name="List-Unsubscribe" value="One-Click" style="width:100%;padding:14px 20px;border:0;border-radius:14px;background:#0077B6;color:#FFFFFF;font-family:inherit;font-size:16px;line-height:22px;font-weight:700;cursor:pointer;">Unsubscribe</button>
</form>
{{else if eq .Subscription "ended"}}
<p style="margin:0 0 20px;">You won’t get any more reminders by email. Changed your mind? Turn them back on at any time.</p>
{{template "button" (link "Reminder settings" .SettingsURL)}}
{{else}}
<p style="margin:0 0 20px;">The link may be incomplete, or its account was deleted. You can also turn emails off in the app.</p>
{{template "button" (link "Reminder settings" .SettingsURL)}}
{{end}}
{{end}}

{{define "footer"}}
{{if eq .Subscription "active"}}Just want fewer? <a href="{{.SettingsURL}}" style="color:#5B6472;">Change how often they come</a>{{end}}
{{end}}
