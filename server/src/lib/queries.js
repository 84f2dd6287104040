// A statement is `{name, toRowObject}`. The function is added when its first result arrives.
const preparedStatementsByText = new Map();

export const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * Wraps a pg pool or client. Each method takes a `sql` template; rows have camelCase keys.
 * Statements are prepared, so their text must not vary with the input: pass lists as arrays.
 * `{prepare: false}` plans a statement anew for its values.
 */
export function createQueryRunner(connection) {
  async function runQuery({ text, values }, { prepare = true } = {}) {
    const statement = prepare ? getPreparedStatement(text) : {};
    const result = await connection.query({ name: statement.name, text, values, rowMode: 'array' });
    statement.toRowObject ??= createRowConverter(result.fields);
    return { rows: result.rows.map(statement.toRowObject), rowCount: result.rowCount };
  }

  const queryValues = async (query, options) =>
    (await runQuery(query, options)).rows.map((row) => Object.values(row)[0]);

  return {
    queryRows: async (query, options) => (await runQuery(query, options)).rows,
    queryRow: async (query, options) => (await runQuery(query, options)).rows[0],
    /** For a query of one column. Resolves to its value in each row. */
    queryValues,
    queryValue: async (query, options) => (await queryValues(query, options))[0],
    /** Resolves to the number of affected rows. */
    execute: async (query, options) => (await runQuery(query, options)).rowCount,
  };
}

function getPreparedStatement(text) {
  if (!preparedStatementsByText.has(text)) {
    preparedStatementsByText.set(text, { name: `statement_${preparedStatementsByText.size}` });
  }
  return preparedStatementsByText.get(text);
}

function createRowConverter(fields) {
  const keys = fields.map((field) => toCamelCase(field.name));
  // An object that grows key by key becomes a slow hash table in V8. A copy of this one does not.
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...emptyRow };
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
    return row;
  };
}
