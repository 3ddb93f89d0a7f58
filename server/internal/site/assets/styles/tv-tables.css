table {
  width: 100%;
  font-size: 1.25rem;
  line-height: 1.2;
  transform-origin: left top;
}

/* tv.js divides the screen by these two heights. */
th,
td {
  overflow: hidden;
  height: 2.25rem;
  padding: 0 0.45rem;
  border-bottom: 0.04rem solid var(--divider);
  font-weight: 500;
  text-align: left;
  white-space: nowrap;
}

#stage thead th {
  height: 1.8rem;
  border: 0;
  background: none;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 500;
}

table br,
caption {
  display: none;
}

td *,
th * {
  display: inline;
}

.series td,
.race,
.total,
.net {
  text-align: center;
}

#stage .rank {
  padding-left: 0;
  text-align: left;
}

.badge {
  font-size: 0.95rem;
}

.competitor > span {
  display: inline-block;
  overflow: hidden;
  text-overflow: ellipsis;
  vertical-align: top;
}

.sail-id {
  min-width: var(--sail-id-width, 7.25rem);
  max-width: 14rem;
  padding-right: 0.75rem;
}

tbody .sail-id {
  font-weight: 700;
}

.name {
  max-width: var(--name-width, 13rem);
}

.discarded,
.total,
.note {
  color: var(--secondary-text);
}

.coded {
  color: var(--error);
}

.code,
.note {
  font-size: 0.7em;
}

.net {
  background: var(--primary-container);
  font-size: 1.375rem;
  font-weight: 700;
}

.compact td,
.compact .race {
  padding: 0 0.35rem;
}

.compact .code {
  display: block;
  font-size: 0.55em;
  font-weight: 700;
  line-height: 1;
}

.compact .coded {
  line-height: 1.05;
}
