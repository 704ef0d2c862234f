CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"display_name" text DEFAULT '' NOT NULL,
	"grade" text,
	"created_at" timestamp with time zone NOT NULL,
	"trial_granted_at" timestamp with time zone,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_sessions" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"phone_hash" text NOT NULL,
	"device_hash" text NOT NULL,
	"address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_figures" (
	"id" text PRIMARY KEY NOT NULL,
	"mime_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_knowledge_points" (
	"id" text PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_question_aliases" (
	"id" text PRIMARY KEY NOT NULL,
	"question_id" text NOT NULL,
	"source_name" text NOT NULL,
	"source_license" text,
	"fingerprint" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_question_points" (
	"point_id" text NOT NULL,
	"question_key" integer NOT NULL,
	"similarity_key" bigint NOT NULL,
	CONSTRAINT "bank_question_points_pk" PRIMARY KEY("point_id","question_key")
);
--> statement-breakpoint
CREATE TABLE "bank_questions" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bank_questions_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"subject" text NOT NULL,
	"grade_band" text NOT NULL,
	"language" text NOT NULL,
	"stem" text NOT NULL,
	"normalized_stem" text NOT NULL,
	"answer" text NOT NULL,
	"explanation" text NOT NULL,
	"image_urls" text[] NOT NULL,
	"knowledge_point_ids" text[] NOT NULL,
	"source_name" text NOT NULL,
	"source_license" text,
	"similarity_key" bigint NOT NULL,
	"fingerprint" bigint NOT NULL,
	"content_hash" integer NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bank_questions_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "bank_shingles" (
	"hash" integer NOT NULL,
	"question_key" integer NOT NULL,
	"segment" smallint NOT NULL,
	"hash_count" smallint NOT NULL,
	CONSTRAINT "bank_shingles_pk" PRIMARY KEY("segment","hash","question_key","hash_count")
);
--> statement-breakpoint
CREATE TABLE "bank_source_versions" (
	"source_name" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"screenshot_key" text,
	"request_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feedback_requestHash_unique" UNIQUE("request_hash")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"object_name" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"released_at" timestamp with time zone,
	CONSTRAINT "media_files_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"user_id" uuid NOT NULL,
	"record_key" text NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "media_references_user_id_record_key_key_pk" PRIMARY KEY("user_id","record_key","key")
);
--> statement-breakpoint
CREATE TABLE "membership_events" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"event" jsonb NOT NULL,
	CONSTRAINT "membership_events_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"plan" text,
	"expires_at" timestamp with time zone NOT NULL,
	"source" text,
	"original_tx_id" text,
	"will_renew" boolean NOT NULL,
	"has_restorable_time" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"source" text NOT NULL,
	"price_fen" integer NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_allowances" (
	"caller_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"used_count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_allowances" (
	"caller_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"used_count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"fingerprints" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"version" json NOT NULL,
	"deleted" boolean NOT NULL,
	"parent_id" uuid,
	"data" json NOT NULL,
	"data_length" integer GENERATED ALWAYS AS (length(data::text)) STORED NOT NULL,
	CONSTRAINT "sync_records_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_events" ADD CONSTRAINT "membership_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_allowances" ADD CONSTRAINT "ai_allowances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_allowances" ADD CONSTRAINT "search_allowances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "phone_codes_phone_hash_index" ON "phone_codes" USING btree ("phone_hash");--> statement-breakpoint
CREATE INDEX "phone_codes_device_hash_index" ON "phone_codes" USING btree ("device_hash");--> statement-breakpoint
CREATE INDEX "phone_codes_address_hash_index" ON "phone_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "phone_codes_created_at_index" ON "phone_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bank_question_aliases_question_index" ON "bank_question_aliases" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "bank_question_points_similarity_index" ON "bank_question_points" USING btree ("point_id","similarity_key","question_key");--> statement-breakpoint
CREATE INDEX "bank_questions_fingerprint_index" ON "bank_questions" USING btree ("fingerprint");--> statement-breakpoint
CREATE INDEX "bank_questions_similarity_index" ON "bank_questions" USING btree ("language","subject","similarity_key","key") WHERE not is_withdrawn;--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_references_user_id_key_index" ON "media_references" USING btree ("user_id","key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_pending_user_index" ON "orders" USING btree ("user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "ai_allowances_user_id_index" ON "ai_allowances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_allowances_user_id_index" ON "search_allowances" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_commits_user_id_last_sequence_index" ON "sync_commits" USING btree ("user_id","last_sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_user_id_sequence_index" ON "sync_records" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "sync_records_user_id_parent_id_index" ON "sync_records" USING btree ("user_id","parent_id");