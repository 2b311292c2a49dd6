create index on mail_queue (recipient, id);
