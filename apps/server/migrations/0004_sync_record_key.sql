ALTER TABLE "sync_records" DROP CONSTRAINT "sync_records_user_id_key_pk";--> statement-breakpoint
ALTER TABLE "sync_records" ADD PRIMARY KEY ("key");