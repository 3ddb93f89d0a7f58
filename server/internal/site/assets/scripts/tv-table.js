/** Draws one page of a table on the TV display, with as many of the latest races as fit. */
(function (Fleetline) {
  'use strict';

  // A score column grows to this share of the screen before the names get the remaining width.
  var PREFERRED_SCORE_WIDTH_RATIO = 0.087;
  // No screen holds more races legibly, so earlier ones are not measured.
  var MAX_RACE_COUNT = 14;
  // With more races, a scoring code goes under its points instead of beside them.
  var MAX_SPACIOUS_RACE_COUNT = 5;

  function sumWidths(columns) {
    return columns.reduce(function (total, column) {
      return total + column.width;
    }, 0);
  }

  function measureWidest(root, selector) {
    return Fleetline.findAll(root, selector).reduce(function (widest, element) {
      return Math.max(widest, Math.ceil(element.getBoundingClientRect().width));
    }, 0);
  }

  function isRace(column) {
    return column.className === 'race';
  }

  function isScore(column) {
    return isRace(column) || column.className === 'total' || column.className === 'net';
  }

  function removeEarliestRaces(columns, shouldRemove) {
    while (columns.filter(isRace).length > 1 && shouldRemove()) {
      columns.splice(columns.indexOf(columns.filter(isRace)[0]), 1);
    }
  }

  /** Draws copies of the rows: only the cells of `columns`, if given. */
  function drawTable(stage, source, bodyRows, columns) {
    function copyRow(row) {
      if (!columns) return row.cloneNode(true);
      var copy = row.cloneNode(false);
      columns.forEach(function (column) {
        if (row.cells[column.index]) copy.appendChild(row.cells[column.index].cloneNode(true));
      });
      return copy;
    }
    var table = Fleetline.createElement('table', source.className);
    if (columns && columns.filter(isRace).length > MAX_SPACIOUS_RACE_COUNT) table.classList.add('compact');
    Fleetline.replaceChildren(table.createTHead(), source.headerRows.map(copyRow));
    Fleetline.replaceChildren(table.createTBody(), bodyRows.map(copyRow));
    Fleetline.replaceChildren(stage, [table]);
    return table;
  }

  /** Measures all rows together, so that every page of a table has the same columns. */
  function computeLayout(stage, source) {
    var columns = Fleetline.findAll(source.headerRows[0], 'th, td').map(function (cell, index) {
      return { index: index, className: cell.className };
    });
    var raceCount = columns.filter(isRace).length;
    removeEarliestRaces(columns, function () {
      return columns.filter(isRace).length > MAX_RACE_COUNT;
    });

    var table = drawTable(stage, source, source.bodyRows, columns);
    table.style.width = 'auto';
    var availableWidth = stage.clientWidth;
    columns.forEach(function (column, index) {
      column.width = Math.ceil(table.rows[0].cells[index].getBoundingClientRect().width);
    });
    // The longest sail ID and the longest name may be in different rows.
    var sailIdWidth = measureWidest(table, '.sail-id');
    var nameWidth = measureWidest(table, '.name');
    var competitorCell = table.rows[0].querySelector('.competitor');
    var competitorColumn = columns[competitorCell.cellIndex];
    var competitorSpacing = 3 * parseFloat(window.getComputedStyle(competitorCell).paddingLeft);
    competitorColumn.width = sailIdWidth + nameWidth + competitorSpacing;
    removeEarliestRaces(columns, function () {
      return sumWidths(columns) > availableWidth;
    });

    var scoreColumns = columns.filter(isScore);
    var spareWidthPerScore = (availableWidth - sumWidths(columns)) / scoreColumns.length;
    scoreColumns.forEach(function (column) {
      var missingWidth = availableWidth * PREFERRED_SCORE_WIDTH_RATIO - column.width;
      column.width += Math.max(0, Math.min(spareWidthPerScore, missingWidth));
    });
    var remainingWidth = availableWidth - sumWidths(columns);
    competitorColumn.width += remainingWidth;
    return { columns: columns, raceCount: raceCount, sailIdWidth: sailIdWidth, nameWidth: nameWidth + remainingWidth };
  }

  /** Returns a remark for the viewer if races are left out, and otherwise an empty string. */
  Fleetline.drawTablePage = function (stage, page) {
    var source = page.section.table;
    var bodyRows = source.bodyRows.slice(page.startIndex, page.endIndex);
    var hasCompetitorColumn = source.headerRows.length === 1 && source.headerRows[0].querySelector('.competitor');
    if (!hasCompetitorColumn) {
      var plainTable = drawTable(stage, source, bodyRows);
      plainTable.style.transform = 'scale(' + Math.min(1, stage.clientWidth / plainTable.offsetWidth) + ')';
      return '';
    }

    source.layout = source.layout || computeLayout(stage, source);
    var layout = source.layout;
    var table = drawTable(stage, source, bodyRows, layout.columns);
    table.style.tableLayout = 'fixed';
    table.style.setProperty('--sail-id-width', layout.sailIdWidth + 'px');
    table.style.setProperty('--name-width', layout.nameWidth + 'px');
    layout.columns.forEach(function (column, index) {
      table.rows[0].cells[index].style.width = column.width + 'px';
    });
    var shownRaceCount = layout.columns.filter(isRace).length;
    return shownRaceCount < layout.raceCount ? 'Latest ' + shownRaceCount + ' of ' + layout.raceCount + ' races' : '';
  };
})(window.Fleetline);
