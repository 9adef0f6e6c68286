import type { memory as english } from '../en/memory';
import type { Translation } from '../translation';

export const memory: Translation<typeof english> = {
  title: 'Memori',
  add: 'Tambah ke memori',
  search: 'Cari di memori',
  emptyTitle: 'Cukup bilang sekali',
  emptyMessage:
    'Simpan fakta tentang orang dan benda di sini, atau tulis di Chat: “ingat, Rina alergi kacang”.',
  deleted: 'Dihapus dari memori',
  person: {
    label: 'Orang',
    section: 'Orang',
    namePlaceholder: 'Contoh: Rina',
    factsPlaceholder: 'Contoh: Alergi kacang',
    factsHint:
      'Satu fakta per baris. Tulis juga hubungannya denganmu, misalnya “istri”, agar Chat tahu siapa yang kamu maksud.',
  },
  thing: {
    label: 'Benda',
    section: 'Benda',
    namePlaceholder: 'Contoh: Plat mobil',
    factsPlaceholder: 'Contoh: B 1234 XY',
    factsHint: 'Satu fakta per baris. Tanyakan namanya di Chat kapan pun kamu perlu.',
  },
  form: { new: 'Memori baru', edit: 'Ubah memori', kind: 'Jenis', name: 'Nama', facts: 'Fakta' },
};
