// In a browser, a View with nothing but classes becomes a div. That is one component, not three.
const PLAIN = ['className', 'key'];

module.exports = ({ types: t, template }) => {
  function JSXElement(path) {
    const { openingElement, closingElement } = path.node;
    const { attributes } = openingElement;
    if (!path.get('openingElement.name').referencesImport('react-native', 'View')) return;
    if (!attributes.every(({ name }) => PLAIN.includes(name?.name))) return;

    const given = attributes.find(({ name }) => name.name === 'className');
    const classes = given?.value.expression ?? given?.value ?? t.stringLiteral('');
    openingElement.attributes = [
      ...attributes.filter((attribute) => attribute !== given),
      t.jsxAttribute(
        t.jsxIdentifier('className'),
        t.jsxExpressionContainer(template.expression.ast`'view ' + (${classes} ?? '')`)
      ),
    ];
    for (const tag of [openingElement, closingElement]) if (tag) tag.name = t.jsxIdentifier('div');
  }
  // Ahead of Expo's preset, which rewrites the import.
  return { visitor: { Program: (program) => program.traverse({ JSXElement }) } };
};
