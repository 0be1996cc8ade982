/** An index that gathers many files. Metro would put all of them into the first load. */
const INDEX = /^(@iep\/\w+|@\/data)$/;

/** Turns `import { a } from '@iep/domain'` into `from '@iep/domain?a'`, for `bundling/indexes.js` to resolve. */
const nameEachImport = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      const { source, specifiers, importKind } = path.node;
      if (importKind === 'type' || !INDEX.test(source.value)) return;
      if (!specifiers.every((each) => types.isImportSpecifier(each))) return;
      path.replaceWithMultiple(
        specifiers
          .filter((each) => each.importKind !== 'type')
          .map((each) =>
            types.importDeclaration([each], types.stringLiteral(`${source.value}?${each.imported.name}`)),
          ),
      );
    },
  },
});

module.exports = (api) => {
  const isBuiltWebsite = api.caller((caller) => caller?.platform === 'web' && caller.isDev === false);
  return { presets: ['babel-preset-expo'], plugins: isBuiltWebsite ? [nameEachImport] : [] };
};
