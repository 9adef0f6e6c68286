import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  skip: 'Nanti saja',
  summaryTime: {
    title: 'Jam berapa harimu dimulai?',
    message: 'Tiap pagi kamu dapat satu ringkasan agenda hari itu.',
    label: 'Jam ringkasan',
    example: 'Janji: Dokter gigi · 10.00\nTagihan: Listrik',
  },
  notifications: {
    title: 'Diingatkan tepat waktu',
    message:
      'Pengingat dan ringkasan pagi datang lewat notifikasi, bahkan saat offline. Tanpa iklan.',
    example: 'Ambil laundry',
    allow: 'Aktifkan pengingat',
  },
  exactAlarms: {
    title: 'Pas di menitnya',
    message:
      'Android bisa menunda pengingat sampai satu jam. Aktifkan “Alarm & pengingat” di layar berikutnya, lalu kembali ke sini.',
    allow: 'Izinkan alarm',
  },
};
