/** Metro gives these two their meaning, and Jest has neither. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [name] = call.node.arguments;
      if (call.get('callee').isImport())
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
      else if (call.get('callee').matchesPattern('require.context'))
        call.replaceWith(template.expression.ast`host.requireContext(require, __dirname, ${name})`);
    },
  },
});
