CREATE TABLE "deletion_markers" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"password_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"pro_until" timestamp (3) with time zone,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "journal_photos" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"image_key" text NOT NULL,
	CONSTRAINT "journal_photos_user_id_entry_id_photo_id_pk" PRIMARY KEY("user_id","entry_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"clamped" json DEFAULT '[]'::json NOT NULL,
	"record" json,
	CONSTRAINT "records_user_id_key_kind_pk" PRIMARY KEY("user_id","key","kind")
);
--> statement-breakpoint
CREATE TABLE "revision_marks" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"mark" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revision_marks_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
CREATE TABLE "scan_ledger" (
	"scan_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"clamped" json DEFAULT '[]'::json NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"given_name" text,
	"shelf" text,
	"note" text DEFAULT '' NOT NULL,
	"corrections" json DEFAULT '{}'::json NOT NULL,
	"photos" json DEFAULT '[]'::json NOT NULL,
	"status" text NOT NULL,
	"stage" text,
	"fail_reason" text,
	"fail_tip" text,
	"today" text,
	"attempt_id" uuid,
	"attempts" integer DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	"label" json,
	"report" json,
	"read_name" text,
	"category" text DEFAULT 'other' NOT NULL,
	"summary" json
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"payment_hash" text PRIMARY KEY NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"provider_ref" text NOT NULL,
	"user_id" uuid NOT NULL,
	"replaces_ref" text,
	"is_test" boolean NOT NULL,
	"period_start" timestamp (3) with time zone NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"period_stated_at" timestamp (3) with time zone NOT NULL,
	"renews" boolean NOT NULL,
	"grace_until" timestamp (3) with time zone,
	"renewal_stated_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_store_provider_ref_pk" PRIMARY KEY("store","provider_ref")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "stray_images" (
	"key" text PRIMARY KEY NOT NULL,
	"erase_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_photos" ADD CONSTRAINT "journal_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_marks" ADD CONSTRAINT "revision_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_ledger" ADD CONSTRAINT "scan_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deletion_markers_expires_at_index" ON "deletion_markers" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE "users"."deletion_requested_at" is null;--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "records_user_id_revision_index" ON "records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "records_user_id_kind_revision_index" ON "records" USING btree ("user_id","kind","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "records_key_kind_index" ON "records" USING btree ("key","kind") WHERE kind in ('steps', 'journal', 'suggestions');--> statement-breakpoint
CREATE INDEX "scan_ledger_user_id_counted_at_index" ON "scan_ledger" USING btree ("user_id","counted_at");--> statement-breakpoint
CREATE INDEX "scans_user_id_revision_index" ON "scans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "scans_heartbeat_at_index" ON "scans" USING btree ("heartbeat_at") WHERE "scans"."heartbeat_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaces_ref_index" ON "subscriptions" USING btree ("replaces_ref");--> statement-breakpoint
CREATE INDEX "subscriptions_check_at_index" ON "subscriptions" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expire_index" ON "rate_limits" USING btree ("expire");