-- What the admin was shown of the write. Null where the decision was not made in the console.
alter table handover_decisions add shown_as text;
