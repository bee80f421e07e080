interface TestLogin {
  email: string;
  fullName: string;
  description: string;
}

/** The institution domain of each login is the domain of its email. */
export const testLogins = {
  student: { email: 'ayu@nusantara.example', fullName: 'Ayu Lestari', description: 'Student' },
  organizer: {
    email: 'raka@nusantara.example',
    fullName: 'Raka Pratama',
    description: 'Student who organizes activities',
  },
  lecturer: {
    email: 'sri@nusantara.example',
    fullName: 'Dr. Sri Rahayu, S.T., M.T.',
    description: 'Lecturer',
  },
  admin: { email: 'dewi@nusantara.example', fullName: 'Dewi Anggraini', description: 'Admin' },
  newStudent: {
    email: 'nanda@nusantara.example',
    fullName: 'Nanda Putri',
    description: 'Student with no courses yet',
  },
  formerMember: {
    email: 'dimas@nusantara.example',
    fullName: 'Dimas Hakim',
    description: 'Deactivated student',
  },
  newCampusAdmin: {
    email: 'andi@bahari.example',
    fullName: 'Andi Tenri',
    description: 'Admin of a new, empty institution',
  },
  unregistered: {
    email: 'tamu@cendekia.example',
    fullName: 'Tamu',
    description: 'Not registered; the institution has no members',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof testLogins;
