const { readFileSync } = require('node:fs');
const { parse } = require('@babel/parser');

const statementsByFile = new Map();

function statementsOf(file) {
  if (!statementsByFile.has(file)) {
    const { program } = parse(readFileSync(file, 'utf8'), { sourceType: 'module', plugins: ['typescript'] });
    statementsByFile.set(
      file,
      program.body.filter(({ exportKind }) => exportKind === 'value'),
    );
  }
  return statementsByFile.get(file);
}

const namesIn = ({ declaration, specifiers = [] }) =>
  declaration
    ? (declaration.declarations ?? [declaration]).map(({ id }) => id?.name)
    : specifiers.map(({ exported }) => exported.name);

/** The file behind an index that exports `name` under that same name, or else the index itself. */
function fileExporting(name, index, resolve) {
  for (const statement of statementsOf(index).filter(({ source }) => source)) {
    const behind = () => resolve(statement.source.value, index);
    const isHere = statement.specifiers
      ? statement.specifiers.some(({ local, exported }) => local?.name === name && exported.name === name)
      : statementsOf(behind()).flatMap(namesIn).includes(name);
    if (isHere) return behind();
  }
  return index;
}

module.exports = { fileExporting };
