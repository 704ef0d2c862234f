CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"display_name" text DEFAULT '' NOT NULL,
	"grade" text,
	"created_at" timestamp with time zone NOT NULL,
	"trial_granted_at" timestamp with time zone,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
