@page {
  margin: 12mm;
}

@page landscape {
  size: landscape;
}

:root {
  --gutter: 0px;
  --brand: #ffffff;
  --on-brand: #0a2f5c;
  --on-brand-secondary: #46566c;
  --background: #ffffff;
  font-size: 9pt;
}

body {
  padding: 0;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.site-header,
.site-footer,
.navigation,
.table-scroll.overflowing::before {
  display: none;
}

.scoreboard > .event {
  padding: 0;
}

h2,
h3,
.summary,
.rules {
  break-after: avoid;
}

tr,
.tie-note,
.code-key {
  break-inside: avoid;
}

.table-scroll {
  overflow: visible;
  border: 0;
  border-radius: 0;
}

.scoreboard table th,
.scoreboard table td {
  height: auto;
  padding: 2px;
  white-space: normal;
}

.scoreboard thead th {
  border-bottom: 2px solid;
}

.scoreboard .race,
.scoreboard .total,
.scoreboard .net {
  width: auto;
  min-width: 0;
}

.competitor {
  min-width: 15rem;
}

/* results.js sets this class when a table has more columns than portrait paper holds. */
.has-wide-table {
  page: landscape;
}

.has-wide-table .series {
  font-size: 6.5pt;
}

.has-wide-table .series td {
  padding: 2px 1px;
}

.has-wide-table .series .rank {
  width: 2rem;
  min-width: 2rem;
}

.has-wide-table .series .competitor {
  width: 9rem;
  min-width: 7rem;
}

.has-wide-table .series .competitor > span {
  display: block;
}
