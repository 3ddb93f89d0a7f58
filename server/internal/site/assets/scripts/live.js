/** Keeps a page's results current over WebSocket, and by polling whenever no socket is open. */
(function (Fleetline) {
  'use strict';

  var POLL_INTERVAL_MS = 5000;
  var POLL_TIMEOUT_MS = 20000;
  // The server sends a heartbeat every 15 s.
  var SOCKET_TIMEOUT_MS = 35000;
  var MAX_RECONNECT_DELAY_MS = 30000;

  var statusElement = document.getElementById('live-status');
  var updatePath = '/live/' + statusElement.getAttribute('data-code');
  var version = Number(statusElement.getAttribute('data-version'));
  var updatedAt = new Date(statusElement.getAttribute('data-updated-at'));
  var isSocketOpen = false;
  var reconnectCount = 0;
  var pollRequest = null;
  var showScoreboard;

  function formatTime(date) {
    var time = ('0' + date.getHours()).slice(-2) + ':' + ('0' + date.getMinutes()).slice(-2);
    if (date.toDateString() === new Date().toDateString()) return time;
    return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' }) + ', ' + time;
  }

  function showStatus(isConnected) {
    var text = (isConnected ? 'Live' : 'Disconnected, reconnecting') + ' · Updated ' + formatTime(updatedAt);
    // Screen readers announce every write to this element.
    if (statusElement.textContent !== text) statusElement.textContent = text;
    statusElement.classList.toggle('disconnected', !isConnected);
  }

  /** A heartbeat has no version. A poll and the socket may deliver versions out of order. */
  function applyUpdate(update) {
    if (update && update.version > version) {
      version = update.version;
      updatedAt = new Date(update.updatedAt);
      document.title = (update.title ? update.title + ' · ' : '') + 'Fleetline';
      document.getElementById('removed').hidden = update.html !== '';
      showScoreboard(update.html);
    }
    showStatus(true);
  }

  function pollForUpdate() {
    if (pollRequest) return;
    pollRequest = new XMLHttpRequest();
    pollRequest.open('GET', updatePath + '?version=' + version);
    pollRequest.responseType = 'json';
    pollRequest.timeout = POLL_TIMEOUT_MS;
    pollRequest.onloadend = function () {
      var request = pollRequest;
      pollRequest = null;
      // A Wi-Fi sign-in page answers 200 with no JSON.
      if (request.status === 204 || (request.status === 200 && request.response)) applyUpdate(request.response);
      else showStatus(isSocketOpen && navigator.onLine);
    };
    pollRequest.send();
  }

  function openSocket() {
    var socket;
    var timeoutId;
    try {
      socket = new WebSocket(window.location.origin.replace('http', 'ws') + updatePath + '/socket?version=' + version);
    } catch (error) {
      console.info('WebSocket is unavailable; polling instead.', error);
      return;
    }

    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(handleLoss, SOCKET_TIMEOUT_MS);
    }

    function handleLoss() {
      clearTimeout(timeoutId);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      isSocketOpen = false;
      pollForUpdate();
      // The random factor spreads the reconnections of many displays after a restart.
      var delayMs = Math.min(1000 * Math.pow(2, reconnectCount), MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random());
      reconnectCount += 1;
      setTimeout(openSocket, delayMs);
    }

    socket.onopen = function () {
      isSocketOpen = true;
      showStatus(true);
    };
    socket.onmessage = function (event) {
      reconnectCount = 0;
      restartTimeout();
      applyUpdate(JSON.parse(event.data));
    };
    socket.onclose = handleLoss;
    restartTimeout();
  }

  /** Calls `onScoreboard` with the HTML of each newer scoreboard, which is empty after a take-down. */
  Fleetline.watchResults = function (onScoreboard) {
    showScoreboard = onScoreboard;
    showStatus(true);
    openSocket();
    setInterval(function () {
      if (!isSocketOpen) pollForUpdate();
    }, POLL_INTERVAL_MS);
    // After a change of network or a suspension, a dead socket still looks open.
    window.addEventListener('online', pollForUpdate);
    window.addEventListener('offline', pollForUpdate);
    document.addEventListener('visibilitychange', function () {
      if (!document.hidden) pollForUpdate();
    });
  };
})(window.Fleetline);
