-- Signs the vouchers of a project's writes. It is in every backup, so a restored server knows them.
alter table journals add voucher_key uuid not null default gen_random_uuid();
