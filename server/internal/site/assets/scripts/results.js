/** The results page: replaces the scoreboard on each update without moving what the reader is looking at. */
(function (Fleetline) {
  'use strict';

  var MAX_PORTRAIT_COLUMN_COUNT = 20;

  var scoreboard = document.getElementById('scoreboard');

  /** Returns the ID and viewport offset of the last heading above the middle of the viewport. */
  function findScrollAnchor() {
    return Fleetline.findAll(scoreboard, '[id]')
      .map(function (heading) {
        return { id: heading.id, top: heading.getBoundingClientRect().top };
      })
      .filter(function (anchor) {
        return anchor.top < window.innerHeight / 2;
      })
      .pop();
  }

  /** Calls `visit` with each table's scroll container and a key that is the same after an update. */
  function visitTables(visit) {
    Fleetline.findAll(scoreboard, '.table-scroll').forEach(function (container, index) {
      var heading = container.previousElementSibling;
      visit(container, (heading && heading.id) || index);
    });
  }

  /** The pinned columns hide the cut edge that would show that a table scrolls. */
  function markOverflowingTables() {
    var containers = Fleetline.findAll(scoreboard, '.table-scroll');
    var overflowFlags = containers.map(function (container) {
      return container.scrollWidth > container.clientWidth;
    });
    containers.forEach(function (container, index) {
      container.classList.toggle('overflowing', overflowFlags[index]);
    });
  }

  function enhanceScoreboard() {
    var wideCell = scoreboard.querySelector('thead th:nth-child(' + (MAX_PORTRAIT_COLUMN_COUNT + 1) + ')');
    document.body.classList.toggle('has-wide-table', wideCell !== null);
    Fleetline.insertNavigation(scoreboard);
    markOverflowingTables();
  }

  function replaceScoreboard(html) {
    var scrollTop = window.pageYOffset;
    var anchor = scrollTop > 0 && findScrollAnchor();
    var scrollLeftByKey = {};
    visitTables(function (container, key) {
      scrollLeftByKey[key] = container.scrollLeft;
    });

    scoreboard.innerHTML = html;
    enhanceScoreboard();

    visitTables(function (container, key) {
      container.scrollLeft = scrollLeftByKey[key] || 0;
    });
    var heading = anchor && document.getElementById(anchor.id);
    window.scrollTo(0, heading ? window.pageYOffset + heading.getBoundingClientRect().top - anchor.top : scrollTop);
  }

  enhanceScoreboard();
  window.addEventListener('resize', markOverflowingTables);
  document.fonts.ready.then(markOverflowingTables);
  Fleetline.watchResults(replaceScoreboard);
})(window.Fleetline);
