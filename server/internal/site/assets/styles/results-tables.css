.table-scroll {
  --rank-width: 3.25rem;
  overflow-x: auto;
  margin-top: 8px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.table-scroll.overflowing::before {
  content: 'Scroll sideways for more columns \203a';
  position: -webkit-sticky;
  position: sticky;
  left: 0;
  display: block;
  padding: 4px 16px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: right;
}

table {
  width: 100%;
  font-size: 1.0625rem;
  line-height: 1.15;
}

caption {
  padding: 8px 12px;
  font-weight: 700;
  text-align: left;
}

th,
td {
  height: 48px;
  padding: 4px 12px;
  border-top: 1px solid var(--divider);
  background: var(--surface);
  text-align: left;
  white-space: nowrap;
}

.series td,
.race,
.total,
.net {
  padding: 4px 8px;
  text-align: center;
}

.series .race,
.series .total {
  min-width: 2rem;
}

.discarded,
.total,
.note {
  color: var(--secondary-text);
}

.discarded {
  background: var(--background);
}

.coded {
  color: var(--error);
}

td .code {
  display: block;
  font-size: 0.75em;
  font-weight: 700;
}

.note {
  font-size: 0.85em;
  font-style: italic;
}

.scoreboard .rank {
  left: 0;
  width: var(--rank-width);
  min-width: var(--rank-width);
  padding: 0;
  text-align: center;
}

.badge {
  font-size: 0.9em;
}

.competitor {
  left: var(--rank-width);
  min-width: 19rem;
  padding-left: 4px;
  font-weight: 500;
  white-space: normal;
}

.series .competitor {
  width: 32%;
}

.competitor > span {
  display: table-cell;
  vertical-align: middle;
  word-break: break-word;
}

.competitor .sail-id {
  width: 7.25rem;
  padding-right: 8px;
  font-weight: 700;
}

.net {
  right: 0;
  width: 4.5rem;
  min-width: 3rem;
  background: var(--primary-container);
  font-size: 1.125em;
  font-weight: 700;
}

.scoreboard thead th {
  height: 40px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 0.85em;
  font-weight: 700;
}

@media screen {
  .rank,
  .competitor,
  .net {
    position: -webkit-sticky;
    position: sticky;
  }
}

@media screen and (max-width: 640px) {
  .table-scroll {
    --rank-width: 2.75rem;
    margin-right: -16px;
    margin-left: -16px;
    border-width: 0 0 1px;
    border-radius: 0;
  }

  .series td,
  .race,
  .total,
  .net {
    padding: 4px;
  }

  .series .net {
    padding: 4px 8px;
  }

  .races {
    font-size: 0.9375rem;
  }

  .competitor {
    min-width: 7rem;
    padding: 4px 4px 4px 0;
  }

  .series .competitor {
    max-width: 7rem;
  }

  .competitor > span {
    display: block;
  }

  tbody .name {
    color: var(--secondary-text);
    font-size: 0.875rem;
  }

  thead .name {
    font-weight: 500;
  }
}
