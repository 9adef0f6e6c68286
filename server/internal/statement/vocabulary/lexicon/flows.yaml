# Words of a description that tell which way money moved. They count only where the file has no
# sign, mark or balance for it, or where its sign convention is in question.
moneyIn: >
  gaji, thr, bonus, bagi hasil, dividen, masuk, terima, diterima, penerimaan, pemasukan, transfer dari, trf dari,
  kiriman dari, setor, setoran, pengembalian, cashback, refund, reversal, salary, payroll, dividend, income,
  incoming, deposit, receive, received, transfer from, payment received, payment thank you, pembayaran diterima,
  pembayaran terima kasih
moneyOut: >
  qris, qr, belanja, beli, pembelian, keluar, pengeluaran, kirim, transfer ke, trf ke, tarik, tarikan, penarikan, biaya,
  pajak, tagihan, purchase, withdrawal, fee, tax, bill, send, sent, outgoing, transfer to
# Money out of a bank account and money into a credit card.
payment: pembayaran, bayar, payment, pelunasan, repayment, pymt, autopay
# Money into a bank account and money out of a credit card.
interest: bunga, interest
# Money out of a bank account and money into a wallet.
topUp: top up, topup, isi saldo
