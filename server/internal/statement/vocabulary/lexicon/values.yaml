# Words in and beside amounts, and in direction and status columns.
debitMark: >
  d, db, dr, dbt, dbit, debit, debet, keluar, uang keluar, dana keluar, pengeluaran, out, outgoing, money out, expense,
  expenses
creditMark: c, k, cr, kr, crdt, credit, kredit, masuk, uang masuk, dana masuk, pemasukan, in, incoming, money in, income
rupiah: rp, idr, rupiah
foreignCurrency: usd, sgd, eur, gbp, jpy, aud, myr, cny, cnh, hkd, thb, sar, krw, chf, cad, nzd, aed, php, vnd, twd, inr
points: poin, point, points, pts, koin, coin, coins, miles
pending: pend, pending, tertunda, menunggu, diproses, dalam proses, processing, in progress, on hold, waiting, authorized
failed: >
  gagal, batal, dibatalkan, ditolak, tidak berhasil, kedaluwarsa, kadaluarsa, failed, unsuccessful, cancelled, canceled,
  declined, rejected, reverted, expired, void
refunded: dikembalikan, refunded, reversed
# What can follow the label of a balance or a total, as in "Saldo Akhir Bulan Ini".
qualifier: ini, lalu, per, pada, laporan, halaman, this, page, on
# What can follow "payment" in the description of a card's own payment.
channel: >
  via, melalui, dari, by, from, atm, bank, banking, mobile, internet, online, auto, autodebet, autodebit, transfer, kartu,
  card, anda, terima kasih, thank you
