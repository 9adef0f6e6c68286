import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  headline: 'Satu pesan.\nSemua beres.',
  tagline: 'Tugas, jadwal, dan uang, diketik seperti ngobrol: Indonesia, Inggris, atau campur.',
  example: {
    message: 'beli susu, besok jam 10 dokter gigi, makan siang 45rb',
    grocery: { title: 'Susu', value: 'Belanja' },
    appointment: { title: 'Dokter gigi', value: 'Besok, 10.00' },
    transaction: { title: 'Makan siang', value: 'Rp45.000' },
  },
  privacy: 'Privasi',
  email: 'Email',
  emailPlaceholder: 'nama@contoh.com',
  emailHint: 'Kami kirim kode ke emailmu. Tanpa kata sandi.',
  sendCode: 'Kirim kode',
  codeTitle: 'Cek emailmu',
  codeMessage: 'Masukkan 6 digit kode yang kami kirim ke {{email}}. Berlaku 10 menit.',
  code: 'Kode masuk',
  signIn: 'Masuk',
  resend: 'Kirim kode baru',
  resendIn: 'Kirim kode baru dalam {{seconds}} dtk',
  failures: {
    code_invalid: 'Kodenya belum benar. Cek emailmu, lalu coba lagi.',
    code_expired: 'Kode ini sudah tidak berlaku. Minta kode baru.',
    mail_failed: 'Email gagal dikirim. Cek alamatnya, lalu coba lagi.',
  },
  signedOut: {
    unauthorized: 'Sesimu berakhir. Masuk lagi untuk melanjutkan.',
    account_deleted: 'Akunmu sudah dihapus.',
  },
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutMessage: 'Pengingat di ponsel ini berhenti. Datamu tetap ada di akunmu.',
  signOutUnsynced_one:
    '{{count}} perubahan belum tersinkron dan akan hilang. Sambungkan internet dulu agar tersimpan.',
  signOutUnsynced_other:
    '{{count}} perubahan belum tersinkron dan akan hilang. Sambungkan internet dulu agar tersimpan.',
};
