# Header words by column role. Where a header holds several, the order in role.go decides.
schedule: >
  tenor, sisa cicilan, sisa angsuran, sisa pokok, cicilan per bulan, cicilan bulanan, cicilan ke, jumlah cicilan,
  jatuh tempo, suku bunga, jangka waktu, maturity, due date, interest rate, monthly installment, monthly instalment,
  remaining installment, installment amount, tenure, nama produk, tanggal buka, tanggal penempatan, product name,
  open date, placement date
direction: >
  d k, k d, d c, c d, db cr, cr db, dr cr, cr dr, db kr, dk, dc, dbcr, drcr, debit kredit, debet kredit, kredit debit,
  kredit debet, debit credit, credit debit, debet credit, debit or credit, masuk keluar, keluar masuk, in out,
  income expense, pemasukan pengeluaran, arah, arus, direction, sign, glsign, indicator
postingDate: >
  tanggal pembukuan, tgl pembukuan, pembukuan, dibukukan, tanggal buku, tgl buku, posting, post, posted, tanggal valuta,
  tgl valuta, val, efektif, value date, value dt, val date, effective, eff date, booking date, settlement date,
  completed date, process date, processed, tanggal proses, tanggal selesai
date: tanggal, tgl, tangal, date, dates, datetime, timestamp, created at, dibuat
other: >
  saldo awal, saldo sebelum, saldo sebelumnya, opening balance, beginning balance, previous balance, balance before, valas,
  asing, asli, foreign, original, kurs, rate, exchange, limit, qty, quantity, jumlah barang, total biaya, tanggal tagihan, tanggal cetak, statement date, billing date,
  total fee, total fees,
  fee amount
points: poin, point, points, koin, coin, coins, miles
balance: saldo, sisa, balance, bal
debit: >
  debit, debet, debits, db, dr, keluar, pengeluaran, penarikan, tarikan, out, outflow, outgoing, withdrawal, withdrawals,
  pembelanjaan, pembelian, purchases, charges, spent, spending, expense, expenses
credit: >
  kredit, credit, credits, cr, kr, masuk, pemasukan, penerimaan, pendapatan, setoran, penyetoran, in, inflow, incoming,
  deposit, deposits, received, receipts, income
description: >
  keterangan, ket, deskripsi, uraian, rincian, berita, catatan, desk, description, descriptions, desc, remark, remarks,
  narrative, narration, particulars, detail, details, detil, memo, note, notes, payee
amount: jumlah, jml, nominal, mutasi, nilai, harga, total, tagihan, amount, net, amt, value, mutation, price
status: status, state
currency: mata uang, valuta, currency, ccy, curr
method: >
  metode, metode pembayaran, sumber dana, kanal, dompet, kantong, method, payment method, source of fund, source of funds,
  channel, wallet, pocket
reference: >
  no, nomor, id, ref, reff, referensi, kode, sandi, cabang, cbg, cab, teller, cek, jurnal, norek, kategori, nama rekening,
  reference, number, code, branch, cheque, journal, seq, category, account name, card member, cardholder
type: tipe, jenis, type
time: waktu, jam, pukul, time
subject: >
  transaksi, aktivitas, nama, penerima, pengirim, tujuan, sumber, toko, keperluan, pesan, dari ke, transaction,
  transactions, activity, merchant, name, counterparty, recipient, sender, beneficiary, item, title, message, from to
# Words that appear in headers and decide nothing.
filler: >
  idr, rp, rupiah, in idr, in rp, in rupiah, dalam, dan, and, of, trx, txn, trans, tran, akhir, dana, uang, money, user,
  running, closing, ending, paid, wib, kartu kredit, credit card
