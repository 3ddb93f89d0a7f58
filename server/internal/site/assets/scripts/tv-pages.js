/** Splits a scoreboard into the pages of the TV display. */
(function (Fleetline) {
  'use strict';

  /** A table without a `thead` may still start with a row of header cells. */
  function readTable(table) {
    var rows = Array.prototype.slice.call(table.rows);
    var startsWithHeaderCells = rows.length > 1 && !rows[0].querySelector('td');
    var headerRowCount = table.tHead ? table.tHead.rows.length : Number(startsWithHeaderCells);
    return {
      className: table.className,
      headerRows: rows.slice(0, headerRowCount),
      bodyRows: rows.slice(headerRowCount),
    };
  }

  /** Returns one section for each table or notice, with the headings that precede it. */
  function findSections(scoreboard) {
    var sections = [];
    var boatClass = { name: '', summary: '' };
    var caption = '';
    Fleetline.findAll(scoreboard, 'h2, h3, .summary, .notice, table').forEach(function (element) {
      if (element.tagName === 'H2') {
        boatClass = { name: element.textContent, summary: '' };
        caption = '';
      } else if (element.tagName === 'H3') {
        caption = element.textContent;
      } else if (element.tagName === 'TABLE') {
        var tableCaption = element.caption ? element.caption.textContent : caption;
        sections.push({ boatClass: boatClass, caption: tableCaption, table: readTable(element) });
      } else if (element.classList.contains('notice')) {
        sections.push({ boatClass: boatClass, caption: caption, notice: element.textContent });
      } else {
        boatClass.summary = element.textContent;
      }
    });
    if (sections.length > 0) return sections;
    var paragraphs = Fleetline.findAll(scoreboard, 'p:not([class])').map(function (paragraph) {
      return paragraph.textContent;
    });
    return [{ boatClass: boatClass, caption: caption, notice: paragraphs.join(' ') || 'No results yet.' }];
  }

  /** Returns at least one page. `getRowsPerPage` receives a table's number of header rows. */
  Fleetline.createPages = function (scoreboard, getRowsPerPage) {
    var pages = [];
    findSections(scoreboard).forEach(function (section) {
      var rowCount = section.table ? section.table.bodyRows.length : 0;
      var rowsPerPage = getRowsPerPage(section.table ? section.table.headerRows.length : 0);
      var startIndex = 0;
      do {
        pages.push({
          key: JSON.stringify([section.boatClass.name, section.caption, startIndex]),
          section: section,
          startIndex: startIndex,
          endIndex: startIndex + rowsPerPage,
        });
        startIndex += rowsPerPage;
      } while (startIndex < rowCount);
    });
    return pages;
  };
})(window.Fleetline);
