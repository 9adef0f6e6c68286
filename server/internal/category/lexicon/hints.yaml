# General words, which decide the category only when no merchant or term matches.
food: ayam, es, padang, chicken
groceries: mart, market, grosir, gas
transport: motor, mobil, kendaraan, car
shopping: belanja, toko, mall, plaza, galeri, hp, store, shop, outlet
bills: tagihan, cicilan, angsuran, iuran, langganan, air, bill, bills, installment, subscription, subscriptions, water
housing: rumah, sewa, tukang, home, house
entertainment: tiket, ticket, tickets, fun
fees: biaya, bunga, fee, fees, charge, charges, interest
cash: atm, tunai, penarikan, cash, withdrawal, withdrawals
