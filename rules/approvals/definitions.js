// A definition is what a submission is checked against:
// `{templateId, templateName, fields, lineEditable, defaultLine}`.

/** Nobody approves their own document. If that empties the line, the author chooses one. */
export function getTemplateDefinition(template, authorId) {
  const defaultLine = template.defaultLine.filter((memberId) => memberId !== authorId);
  return {
    templateId: template.id,
    templateName: template.name,
    fields: template.fields,
    lineEditable: template.lineEditable || defaultLine.length === 0,
    defaultLine,
  };
}

/** A submitted document keeps its own definition, whatever happens to the template. */
export function getDocumentDefinition({ templateId, templateName, fields, lineEditable, line }) {
  const defaultLine = line.map((step) => step.memberId);
  return { templateId, templateName, fields, lineEditable, defaultLine };
}

/**
 * Returns the approver ids that `definition` allows, given the author's optional `chosenIds`.
 * In a fixed line, only a step whose member fails `isActive(memberId)` can be replaced.
 */
export function resolveLine({ lineEditable, defaultLine }, chosenIds, isActive) {
  if (lineEditable) return chosenIds ?? defaultLine;
  return defaultLine.map((memberId, index) =>
    isActive(memberId) ? memberId : (chosenIds?.[index] ?? memberId),
  );
}
