CREATE TABLE "subscriptions" (
	"user_id" uuid NOT NULL,
	"purchase_key" text NOT NULL,
	"store" text NOT NULL,
	"reference" text NOT NULL,
	"plan" text NOT NULL,
	"active" boolean NOT NULL,
	"expires_at" timestamp with time zone,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_user_id_purchase_key_pk" PRIMARY KEY("user_id","purchase_key")
);
--> statement-breakpoint
CREATE TABLE "usage" (
	"purchase_key" text NOT NULL,
	"month" text NOT NULL,
	"generations" integer DEFAULT 0 NOT NULL,
	"deep_dives" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "usage_purchase_key_month_pk" PRIMARY KEY("purchase_key","month")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"order_hash" text NOT NULL,
	"purchase_key" text NOT NULL,
	"month" text NOT NULL,
	"allowance" text NOT NULL,
	"state" text NOT NULL,
	"progress" json NOT NULL,
	"result" json,
	"held_until" timestamp with time zone NOT NULL,
	CONSTRAINT "jobs_user_key" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"reason" text NOT NULL,
	"comment" text NOT NULL,
	"content" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_user_id_subject_id_pk" PRIMARY KEY("user_id","subject_id")
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_held_until" ON "jobs" USING btree ("held_until");