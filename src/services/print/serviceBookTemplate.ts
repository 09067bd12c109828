import { lightColors } from '@/theme/colors';

const { text, textSecondary, border, primary, tones } = lightColors;

// Rules and borders carry the design, because printers leave backgrounds out by default.
const STYLES = `
.book { color: ${text}; font: 10pt/1.4 -apple-system, "Segoe UI", Roboto, Arial, sans-serif;
  overflow-wrap: anywhere; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none; }
.book h1, .book p, .book dl, .book dd { margin: 0; }
.book h1 { font-size: 24pt; line-height: 1.2; }
.book .overline { display: flex; justify-content: space-between; }
.book .overline b { color: ${primary}; }
.book .secondary, .book dt { color: ${textSecondary}; font-size: 9pt; font-weight: 400; }
.book dl { display: flex; flex-wrap: wrap; gap: 6pt 22pt; margin-top: 10pt; padding-top: 10pt;
  border-top: 2pt solid ${primary}; }
.book dd { font-size: 13pt; font-weight: 700; }
.book .notice { margin-top: 10pt; padding: 2pt 9pt; border-left: 3pt solid ${tones.due_soon.bar}; }
.book table { width: 100%; margin-top: 16pt; border-spacing: 0; table-layout: fixed; }
.book thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
.book tr { break-inside: avoid; }
.book th, .book td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: top; }
.book th:last-child, .book td:last-child { padding-right: 0; }
.book td { border-bottom: 0.5pt solid ${border}; }
.book .heading th { padding-bottom: 0; color: ${primary}; font-size: 12pt; }
.book .heading span { float: right; padding-top: 3pt; }
.book .columns th { border-bottom: 1pt solid ${textSecondary}; }
.book .amount { text-align: right; }
.book .work { font-weight: 600; }
.book .work, .book .notes { white-space: pre-wrap; }
.book .empty { margin-top: 16pt; }
`;

/** A Mustache template. Double braces escape their value; user text must never get triple ones. */
export const SERVICE_BOOK_TEMPLATE = `<style>${STYLES}</style>
<article class="book">
  <p class="overline"><b>{{heading}}</b><span class="secondary">{{source}} · {{printedOn}}</span></p>
  <h1>{{bikeName}}</h1>
  <dl>{{#facts}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/facts}}</dl>
  {{#replacements}}<p class="notice"><b>{{title}}</b><br>{{message}}</p>{{/replacements}}
  {{^tables}}<p class="empty">{{emptyText}}</p>{{/tables}}
  {{#tables}}
  <table>
    <colgroup>
      <col style="width: 82pt"><col style="width: 96pt"><col>
      {{#hasCosts}}<col style="width: 80pt">{{/hasCosts}}
    </colgroup>
    <thead>
      <tr class="heading">
        <th colspan="{{columnCount}}">{{caption}} <span class="secondary">{{bikeName}}</span></th>
      </tr>
      <tr class="columns">
        <th class="secondary">{{columns.date}}</th>
        <th class="secondary">{{secondColumn}}</th>
        <th class="secondary">{{columns.work}}</th>
        {{#hasCosts}}<th class="secondary amount">{{columns.cost}}</th>{{/hasCosts}}
      </tr>
    </thead>
    <tbody>
      {{#entries}}
      <tr>
        <td>{{date}}</td>
        <td>
          {{kind}}{{#readings}}<p>{{.}}</p>{{/readings}}
          {{#total}}<p class="secondary">{{total}}</p>{{/total}}
        </td>
        <td>
          <p class="work">{{title}}</p>
          {{#shopName}}<p class="secondary">{{shopName}}</p>{{/shopName}}
          {{#notes}}<p class="notes">{{notes}}</p>{{/notes}}
        </td>
        {{#hasCosts}}<td class="amount">{{cost}}</td>{{/hasCosts}}
      </tr>
      {{/entries}}
    </tbody>
  </table>
  {{/tables}}
</article>`;
