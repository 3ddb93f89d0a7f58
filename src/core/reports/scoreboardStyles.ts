/** Styles the scoreboard for the preview and for paper. The server drops it and applies its own. */
export const SCOREBOARD_STYLES = `
body{margin:16px;background:#fff;color:#0d1b2e;font:14px/1.3 -apple-system,Roboto,Helvetica,Arial,sans-serif;-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
h1,h2,h3,p{margin:0;overflow-wrap:anywhere}
h1{font-size:1.9em;color:#0a2f5c}
h2{margin-top:1.2em;font-size:1.4em;color:#0a2f5c}
h3{margin:1em 0 .4em;font-size:1.05em}
h2,h3,.summary,.rules{break-after:avoid}
p{margin-top:.25em;color:#46566c}
.event{padding-bottom:.8em;border-bottom:3px solid #ffc629}
.status{font-weight:700;color:#0d1b2e}
table{width:100%;margin-bottom:.6em;border-collapse:collapse;font-variant-numeric:tabular-nums}
th,td{padding:.3em .4em;text-align:center;white-space:nowrap}
th{background:#0a2f5c;color:#fff;font-size:.9em}
td{border-bottom:1px solid #dae1eb}
.sail-id,.name,.races th,.races td{text-align:left}
.finishers .name{width:70%}
td.rank,td.sail-id,td.net{font-weight:700}
td.net{background:#dfeafb}
.discarded,td.total,.note{color:#46566c}
.coded,.code{color:#b3261e}
.code,.note{font-size:.8em;font-weight:700}
.tie-note{font-size:.9em}
@media screen{section section{overflow-x:auto}}
@page{margin:12mm}
@media print{
body{margin:0;font-size:9pt;line-height:1.15}
th,td{padding:1.5pt 2pt}
table,tr,.race-times,.code-key{break-inside:avoid}
td.name,td.sail-id{min-width:6em;white-space:normal;overflow-wrap:anywhere}
td.coded{white-space:normal;line-height:.95}
}`;
