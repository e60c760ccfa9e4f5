CREATE TABLE "drives" (
	"family_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"teen_id" uuid NOT NULL,
	"supervisor_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"minutes" integer NOT NULL,
	"night_minutes" integer NOT NULL,
	"rain" boolean NOT NULL,
	"snow" boolean NOT NULL,
	"fog" boolean NOT NULL,
	"manual" boolean NOT NULL,
	"note" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"time_zone" text NOT NULL,
	"position_source" text NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "drives_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "families_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"family_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"device_hash" text,
	"active" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_family_id_id_pk" PRIMARY KEY("family_id","id"),
	CONSTRAINT "members_device_unique" UNIQUE("family_id","device_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"family_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revisions_family_id_revision_pk" PRIMARY KEY("family_id","revision")
);
--> statement-breakpoint
CREATE TABLE "skill_ticks" (
	"family_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" text NOT NULL,
	"teen_id" uuid NOT NULL,
	"skill_key" text NOT NULL,
	"done" boolean NOT NULL,
	"by_member_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "skill_ticks_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "teens" (
	"family_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"member_id" uuid,
	"goal_type" text,
	"state_code" text,
	"state_variant_key" text,
	"custom_total_h" double precision,
	"custom_night_h" double precision,
	"custom_weather_h" double precision,
	"time_zone" text NOT NULL,
	"permit_date" date,
	"prior_minutes" integer NOT NULL,
	"prior_night_minutes" integer NOT NULL,
	"prior_weather_minutes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teens_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_teen_fk" FOREIGN KEY ("family_id","teen_id") REFERENCES "public"."teens"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_supervisor_fk" FOREIGN KEY ("family_id","supervisor_id") REFERENCES "public"."members"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_ticks" ADD CONSTRAINT "skill_ticks_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_ticks" ADD CONSTRAINT "skill_ticks_teen_fk" FOREIGN KEY ("family_id","teen_id") REFERENCES "public"."teens"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_ticks" ADD CONSTRAINT "skill_ticks_member_fk" FOREIGN KEY ("family_id","by_member_id") REFERENCES "public"."members"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teens" ADD CONSTRAINT "teens_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teens" ADD CONSTRAINT "teens_member_fk" FOREIGN KEY ("family_id","member_id") REFERENCES "public"."members"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drives_revision_index" ON "drives" USING btree ("family_id","revision");