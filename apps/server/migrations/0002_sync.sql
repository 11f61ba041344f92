CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"position" bigint NOT NULL,
	"size" integer NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "sync_records_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sync_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"head" bigint NOT NULL,
	"records" integer NOT NULL,
	"size" bigint NOT NULL
);
--> statement-breakpoint
DROP INDEX "email_codes_address";--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_totals" ADD CONSTRAINT "sync_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_position" ON "sync_records" USING btree ("user_id","position");--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_address_hash_unique" UNIQUE("address_hash");