/** The TV display: shows one page at a time, advances by itself and obeys the remote. */
(function (Fleetline) {
  'use strict';

  var PAGE_DURATION_MS = 12000;
  var TICK_INTERVAL_MS = 250;
  var LONG_TITLE_LENGTH = 44;
  // These equal the row heights in tv-tables.css.
  var HEADER_ROW_HEIGHT_REM = 1.8;
  var BODY_ROW_HEIGHT_REM = 2.25;

  var template = document.getElementById('scoreboard');
  var title = document.getElementById('title');
  var stage = document.getElementById('stage');
  var pages = [];
  var pageIndex = 0;
  var elapsedMs = 0;
  var isPaused = false;

  function setText(id, text) {
    document.getElementById(id).textContent = text;
  }

  function readText(selector) {
    var element = template.content.querySelector(selector);
    return element ? element.textContent : '';
  }

  /** Returns the index of each class's first page, and which of those classes is showing. */
  function findClassStarts() {
    var starts = { pageIndexes: [], currentIndex: 0 };
    pages.forEach(function (page, index) {
      if (index > 0 && page.section.boatClass === pages[index - 1].section.boatClass) return;
      if (index <= pageIndex) starts.currentIndex = starts.pageIndexes.length;
      starts.pageIndexes.push(index);
    });
    return starts;
  }

  function drawClassButtons() {
    var starts = findClassStarts();
    var buttons = starts.pageIndexes.map(function (firstPageIndex, index) {
      var button = Fleetline.createElement('button', '', pages[firstPageIndex].section.boatClass.name);
      button.hidden = button.textContent === '';
      button.onclick = goToPage.bind(null, firstPageIndex);
      if (index === starts.currentIndex) button.setAttribute('aria-current', 'true');
      return button;
    });
    var container = document.getElementById('classes');
    Fleetline.replaceChildren(container, buttons);
    // The title has priority: remove the buttons farthest from the current one until it fits.
    var firstIndex = 0;
    var lastIndex = buttons.length - 1;
    while (firstIndex < lastIndex && title.scrollWidth > title.clientWidth) {
      var isLastFarther = lastIndex - starts.currentIndex > starts.currentIndex - firstIndex;
      container.removeChild(buttons[isLastFarther ? lastIndex-- : firstIndex++]);
    }
  }

  function drawDetails(section) {
    var details = [
      Fleetline.createElement('span', 'caption', section.caption),
      Fleetline.createElement('span', 'club', readText('.club')),
      Fleetline.createElement('span', '', section.boatClass.summary),
      Fleetline.createElement('span', '', readText('.status')),
    ].filter(function (detail) {
      return detail.textContent !== '';
    });
    Fleetline.replaceChildren(document.getElementById('details'), details);
  }

  function drawPage() {
    var page = pages[pageIndex];
    document.getElementById('heading').hidden = !page;
    document.getElementById('pager').hidden = pages.length < 2;
    stage.textContent = '';
    setText('race-range', '');
    if (!page) return;
    title.textContent = readText('h1');
    title.classList.toggle('long', title.textContent.length > LONG_TITLE_LENGTH);
    setText('page-number', (isPaused ? 'Paused · ' : '') + 'Page ' + (pageIndex + 1) + ' of ' + pages.length);
    drawClassButtons();
    drawDetails(page.section);
    if (page.section.table) setText('race-range', Fleetline.drawTablePage(stage, page));
    else stage.appendChild(Fleetline.createElement('p', 'stage-notice', page.section.notice));
  }

  function goToPage(index) {
    pageIndex = (index + pages.length) % pages.length;
    elapsedMs = 0;
    drawPage();
  }

  function moveByPages(offset) {
    goToPage(pageIndex + offset);
  }

  function moveByClasses(offset) {
    var starts = findClassStarts();
    var classCount = starts.pageIndexes.length;
    if (classCount === 1) moveByPages(offset);
    else goToPage(starts.pageIndexes[(starts.currentIndex + offset + classCount) % classCount]);
  }

  function togglePause() {
    isPaused = !isPaused;
    drawPage();
  }

  function getRowsPerPage(headerRowCount) {
    var remPx = parseFloat(window.getComputedStyle(document.documentElement).fontSize);
    var heightRem = document.getElementById('viewport').clientHeight / remPx - headerRowCount * HEADER_ROW_HEIGHT_REM;
    return heightRem > BODY_ROW_HEIGHT_REM ? Math.floor(heightRem / BODY_ROW_HEIGHT_REM) : 1;
  }

  /** Keeps the page and its elapsed time, so frequent updates do not stop the rotation. */
  function rebuildPages() {
    var currentKey = pages.length > 0 ? pages[pageIndex].key : null;
    pages = template.content.firstChild ? Fleetline.createPages(template.content, getRowsPerPage) : [];
    var keys = pages.map(function (page) {
      return page.key;
    });
    pageIndex = Math.max(keys.indexOf(currentKey), 0);
    drawPage();
  }

  function advanceClock() {
    if (isPaused || pages.length < 2) return;
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs >= PAGE_DURATION_MS) moveByPages(1);
    document.getElementById('progress-bar').style.transform = 'scaleX(' + elapsedMs / PAGE_DURATION_MS + ')';
  }

  // Older TV browsers report only keyCode: OK, left, up, right, down.
  var actionByKeyCode = {
    13: togglePause,
    37: moveByPages.bind(null, -1),
    38: moveByClasses.bind(null, -1),
    39: moveByPages.bind(null, 1),
    40: moveByClasses.bind(null, 1),
  };

  function handleKey(event) {
    var action = actionByKeyCode[event.keyCode];
    var activatesControl = action === togglePause && event.target !== document.body;
    if (!action || activatesControl || event.altKey || event.metaKey || pages.length < 2) return;
    event.preventDefault();
    action();
  }

  rebuildPages();
  setInterval(advanceClock, TICK_INTERVAL_MS);
  document.addEventListener('keydown', handleKey);
  window.addEventListener('resize', rebuildPages);
  // Column widths measured with a fallback font are wrong once the web fonts arrive.
  document.fonts.addEventListener('loadingdone', rebuildPages);
  document.fonts.ready.then(rebuildPages);
  Fleetline.watchResults(function (html) {
    template.innerHTML = html;
    rebuildPages();
  });
})(window.Fleetline);
