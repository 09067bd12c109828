{{define "heading"}}{{.Heading}}{{end}}

{{define "preheader"}}{{.Preview}}{{end}}

{{define "content"}}
{{range $index, $bike := .Bikes}}
<div style="{{if $index}}margin-top:32px;{{end}}">
  <h2 style="margin:0;font-size:22px;line-height:28px;font-weight:700;">{{.Name}}</h2>
  <p class="muted" style="margin:2px 0 16px;color:#5B6472;font-size:14px;line-height:20px;">{{.Description}}</p>
  {{with .Jobs}}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;margin-bottom:8px;">
    {{range .}}
    <tr>
      <td class="divider" style="padding:12px 8px 12px 0;border-top:1px solid #E5E7EB;">
        <div class="text" style="color:#1F2937;font-size:16px;line-height:22px;font-weight:600;">{{.Name}}</div>
        <div class="muted" style="color:#5B6472;font-size:14px;line-height:20px;">{{.Detail}}</div>
      </td>
      <td class="divider" width="84" align="right" style="width:84px;border-top:1px solid #E5E7EB;">
        {{if .IsOverdue}}
        <span class="overdue" style="display:inline-block;padding:4px 10px;border-radius:12px;background:#FEE2E2;color:#B91C1C;font-size:12px;line-height:16px;font-weight:700;white-space:nowrap;">Overdue</span>
        {{else}}
        <span class="due-soon" style="display:inline-block;padding:4px 10px;border-radius:12px;background:#FEF3C7;color:#92400E;font-size:12px;line-height:16px;font-weight:700;white-space:nowrap;">Due soon</span>
        {{end}}
      </td>
    </tr>
    {{end}}
  </table>
  {{end}}
  {{with .HiddenJobCount}}
  <p class="muted" style="margin:0 0 16px;color:#5B6472;font-size:14px;line-height:20px;">And {{.}} more in the app</p>
  {{end}}
  {{with .CheckIn}}
  <div class="tint" style="margin-bottom:16px;padding:14px 16px;border-radius:12px;background:#E3F2FD;color:#005F94;">
    <div style="font-size:16px;line-height:22px;font-weight:700;">{{.Title}}</div>
    <div style="font-size:14px;line-height:20px;">{{.Detail}}</div>
  </div>
  {{end}}
  {{template "button" (link .ButtonLabel .URL)}}
</div>
{{end}}
{{end}}

{{define "footer"}}
You have email reminders on in Tappet.<br>
<a href="{{.SettingsURL}}" style="color:#5B6472;">Reminder settings</a> ·
<a href="{{.UnsubscribeURL}}" style="color:#5B6472;">Unsubscribe</a>
{{end}}
