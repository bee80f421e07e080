import { MINUTE_MS, type DiscussionScope } from '@sivitas/contract';
import { addPost, startThread } from '@sivitas/server/testing/discussionFactories';
import type { TestMember } from '@sivitas/server/testing/factories';
import { getCyclicItem, pickInteger } from './random';
import type { SeedContext } from './seedContext';

interface SampleThread {
  title: string;
  startAt: string;
  posts: [author: TestMember, body: string, state?: 'removed'][];
  lockedBy?: TestMember;
}

const PROJECT_TOPICS = [
  'perpustakaan desa',
  'antrean puskesmas',
  'bank sampah',
  'koperasi mahasiswa',
  'tiket kapal antarpulau',
  'persediaan apotek',
  'sewa kamar kos',
];

export async function seedThread(
  { clock }: SeedContext,
  scope: DiscussionScope,
  { title, startAt, posts, lockedBy }: SampleThread,
): Promise<void> {
  clock.setTime(startAt);
  const [threadAuthor] = getCyclicItem(posts, 0);
  const thread = await startThread(threadAuthor, scope, title);
  for (const [author, body, state] of posts) {
    const post = await addPost(author, thread.id, body);
    if (state === 'removed') await author.api.delete(`/posts/${post.id}`);
    clock.advanceTime(pickInteger(body, 5, 45) * MINUTE_MS);
  }
  await lockedBy?.api.patch(`/threads/${thread.id}`, { locked: true });
}

export async function seedDiscussions(context: SeedContext): Promise<void> {
  const { members, getSection, getTimestampAt } = context;
  const { student, organizer, formerMember, classmates } = members;
  const { id: scopeId, lecturer } = getSection('Basis Data');
  const threads: SampleThread[] = [
    {
      title: 'Pembagian kelompok praktikum',
      startAt: getTimestampAt(-20, '09:10'),
      lockedBy: lecturer,
      posts: [
        [lecturer, 'Satu kelompok berisi empat orang. Tuliskan anggotanya paling lambat Jumat.'],
        [student, 'Kelompok 3: Ayu, Bagas, Made, dan Maria.'],
        [lecturer, 'Semua kelompok sudah tercatat. Topik ini saya kunci.'],
      ],
    },
    {
      title: 'Usulan studi kasus',
      startAt: getTimestampAt(-8, '07:30'),
      posts: [
        [lecturer, 'Tuliskan satu studi kasus yang ingin Anda rancang basis datanya.'],
        ...classmates.map((classmate, index): [TestMember, string] => [
          classmate,
          `Saya mengusulkan sistem ${getCyclicItem(PROJECT_TOPICS, index)}, Bu.`,
        ]),
      ],
    },
    {
      title: 'PostgreSQL tidak bisa dijalankan di laptop',
      startAt: getTimestampAt(-3, '15:20'),
      posts: [
        [
          student,
          'Setelah instalasi muncul pesan "port 5432 already in use". Ada yang tahu solusinya?',
        ],
        [
          organizer,
          'Biasanya versi lama masih berjalan. Ikuti panduan di https://lab.nusantara.example/pg',
        ],
        [student, 'Berhasil, terima kasih Raka!'],
      ],
    },
    {
      title: 'Beda 3NF dan BCNF?',
      startAt: getTimestampAt(-1, '20:14'),
      posts: [
        [
          getCyclicItem(classmates, 0),
          'Di soal nomor 3, tabelnya sudah 3NF. Kenapa masih perlu dipecah lagi?',
        ],
        [
          lecturer,
          'Periksa determinannya. Pada BCNF, setiap determinan harus menjadi kunci kandidat.',
        ],
        [formerMember, 'Contohnya ada di slide 18.'],
        [getCyclicItem(classmates, 4), 'Maaf, salah topik.', 'removed'],
      ],
    },
  ];
  for (const thread of threads) await seedThread(context, { scope: 'section', scopeId }, thread);
}
