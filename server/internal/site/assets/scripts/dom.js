/** Creates the namespace that the other scripts share, with their DOM helpers. */
window.Fleetline = {
  findAll: function (root, selector) {
    return Array.prototype.slice.call(root.querySelectorAll(selector));
  },

  createElement: function (tagName, className, text) {
    var element = document.createElement(tagName);
    element.className = className || '';
    element.textContent = text || '';
    return element;
  },

  replaceChildren: function (parent, children) {
    parent.textContent = '';
    children.forEach(function (child) {
      parent.appendChild(child);
    });
  },
};
