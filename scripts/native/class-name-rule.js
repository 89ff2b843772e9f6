const OURS = /^[~.]/;
// These hand their properties on to a View, a Text or a Pressable.
const PRIMITIVES = /^@rn-primitives\//;
const CORE =
  /^(ActivityIndicator|Image|KeyboardAvoidingView|Pressable|ScrollView|Switch|Text|TextInput|View)$/;

/** The types allow `className` on anything like a View, but a phone ignores it on most of them. */
export const registeredClassName = {
  create: ({ sourceCode, report }) => ({
    'JSXAttribute[name.name=/^className$|ClassName$/]'(attribute) {
      const tag = attribute.parent.name;
      const { name } = tag.object ?? tag;
      const specifier = sourceCode.ast.body
        .flatMap(({ type, specifiers }) => (type === 'ImportDeclaration' ? specifiers : []))
        .find(({ local }) => local.name === name);
      const from = specifier?.parent.source.value;
      if (!from || OURS.test(from) || PRIMITIVES.test(from)) return;
      if (from === 'react-native' && CORE.test(specifier.imported?.name)) return;
      if (sourceCode.text.includes(`cssInterop(${sourceCode.getText(tag)},`)) return;
      report({
        node: attribute,
        message: `NativeWind does not style ${sourceCode.getText(tag)}. Use style, or cssInterop.`,
      });
    },
  }),
};
