/** The results page's bar of links: every class, and the tables of the class that is being read. */
(function (Fleetline) {
  'use strict';

  // A heading becomes current once it is this close to the bottom of the bar.
  var ACTIVATION_DISTANCE_PX = 48;

  var bar = Fleetline.createElement('nav', 'navigation');
  var classLinks = bar.appendChild(Fleetline.createElement('div', 'class-links'));
  var tableLinks = bar.appendChild(Fleetline.createElement('div', 'table-links'));
  var sections = [];
  var currentSection = null;

  function createLink(heading) {
    var link = Fleetline.createElement('a', '', heading.textContent);
    link.href = '#' + heading.id;
    return link;
  }

  function getHeading(section) {
    return section.heading;
  }

  /** The last headings of a page never reach the bar, so at its end the linked heading counts if it is visible. */
  function getActivationLine() {
    var line = bar.getBoundingClientRect().bottom + ACTIVATION_DISTANCE_PX;
    var target = document.querySelector(':target');
    var isAtEnd = window.pageYOffset + window.innerHeight >= document.documentElement.scrollHeight - 1;
    return isAtEnd && target ? Math.max(line, target.getBoundingClientRect().top) : line;
  }

  /** Marks the link of the last heading above the activation line, and returns its index. */
  function markCurrentLink(row, headings) {
    var activationLine = getActivationLine();
    var passedCount = headings.filter(function (heading) {
      return heading.getBoundingClientRect().top <= activationLine;
    }).length;
    var index = Math.max(passedCount - 1, 0);
    var link = row.children[index];
    var previousLink = row.querySelector('[aria-current]');
    if (link && link !== previousLink) {
      if (previousLink) previousLink.removeAttribute('aria-current');
      link.setAttribute('aria-current', 'true');
      row.scrollLeft = link.offsetLeft - (row.clientWidth - link.offsetWidth) / 2;
    }
    return index;
  }

  function updateCurrentLinks() {
    if (sections.length === 0) return;
    var section = sections[markCurrentLink(classLinks, sections.map(getHeading))];
    if (section !== currentSection) {
      currentSection = section;
      Fleetline.replaceChildren(tableLinks, section.tableHeadings.map(createLink));
    }
    markCurrentLink(tableLinks, section.tableHeadings);
  }

  function findSections(scoreboard) {
    var found = [];
    Fleetline.findAll(scoreboard, ':not(.code-key) > h2, h3').forEach(function (heading) {
      if (heading.tagName === 'H2') found.push({ heading: heading, tableHeadings: [] });
      else if (found.length > 0) found[found.length - 1].tableHeadings.push(heading);
    });
    return found;
  }

  /** Puts the bar before the scoreboard's first class. */
  Fleetline.insertNavigation = function (scoreboard) {
    sections = findSections(scoreboard);
    if (sections.length === 0) return;
    var firstBlock = sections[0].heading;
    while (firstBlock.parentNode !== scoreboard) firstBlock = firstBlock.parentNode;
    Fleetline.replaceChildren(classLinks, sections.map(getHeading).map(createLink));
    bar.classList.toggle('has-table-links', scoreboard.querySelector('h3') !== null);
    scoreboard.insertBefore(bar, firstBlock);
    updateCurrentLinks();
  };

  bar.setAttribute('aria-label', 'Classes and divisions');
  window.addEventListener('scroll', updateCurrentLinks);
  window.addEventListener('hashchange', updateCurrentLinks);
})(window.Fleetline);
