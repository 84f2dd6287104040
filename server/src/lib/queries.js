const statementNamesByText = new Map();

export const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * Wraps a pg pool or client. Each method takes a `sql` template; rows have camelCase keys.
 * Statements are prepared, so their text must not vary with the input: pass lists as arrays.
 * `{prepare: false}` plans a statement anew for its values.
 */
export function createQueryRunner(connection) {
  function runQuery({ text, values }, { prepare = true } = {}) {
    const name = prepare ? getStatementName(text) : undefined;
    return connection.query({ name, text, values, rowMode: 'array' });
  }

  const queryRows = async (query, options) => toRowObjects(await runQuery(query, options));

  return {
    queryRows,
    queryRow: async (query, options) => (await queryRows(query, options))[0],
    /** Resolves to the number of affected rows. */
    execute: async (query, options) => (await runQuery(query, options)).rowCount,
  };
}

function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

function toRowObjects({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
    return row;
  });
}
