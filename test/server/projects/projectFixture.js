/** Creates a project of two new members. `addTask(fields)` returns the task with its URL `path`. */
export async function createProjectFixture(company) {
  const creator = await company.addMember('Daniel');
  const colleague = await company.addMember('Mina');
  const project = await creator.post('/projects', {
    name: 'Spring expo',
    memberIds: [colleague.id],
  });
  const path = `/projects/${project.id}`;

  async function addTask(fields) {
    const task = await creator.post(`${path}/tasks`, { title: 'Order cups', ...fields });
    return { ...task, path: `${path}/tasks/${task.id}` };
  }

  return { creator, colleague, project, path, addTask };
}
