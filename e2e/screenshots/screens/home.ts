import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'student', login: 'student', states: ['loading', 'error'] },
  {
    name: 'student-scrolled',
    login: 'student',
    prepare: (page, t) =>
      page.getByText(t('home.activities.title')).evaluate(heading => heading.scrollIntoView()),
  },
  { name: 'lecturer', login: 'lecturer' },
  { name: 'admin', login: 'admin' },
  { name: 'new-student', login: 'newStudent' },
  { name: 'empty-institution', login: 'newCampusAdmin' },
  { name: 'tasks', login: 'student', link: 'tasks', states: ['loading', 'error'] },
  { name: 'tasks-empty', login: 'newCampusAdmin', link: 'tasks' },
];
