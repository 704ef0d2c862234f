CREATE TABLE `stored_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`payload` text,
	`revision` integer DEFAULT 0 NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`is_failed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queued_jobs_name_key` ON `queued_jobs` (`name`,`key`);--> statement-breakpoint
CREATE TABLE `media_files` (
	`key` text PRIMARY KEY NOT NULL,
	`byte_count` integer NOT NULL,
	`is_uploaded` integer NOT NULL,
	`last_used_at` integer NOT NULL,
	`unused_since` integer
);
--> statement-breakpoint
CREATE TABLE `media_references` (
	`holder` text NOT NULL,
	`key` text NOT NULL,
	`role` text NOT NULL,
	PRIMARY KEY(`holder`, `key`, `role`)
);
--> statement-breakpoint
CREATE INDEX `media_references_key` ON `media_references` (`key`,`role`);--> statement-breakpoint
CREATE TABLE `document_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `document_records_created` ON `document_records` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `export_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `export_records_created` ON `export_records` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `favorite_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL,
	`question_id` text GENERATED ALWAYS AS (data ->> 'questionId') VIRTUAL,
	`image_urls` text GENERATED ALWAYS AS (data ->> '$.answer.detail.question.imageUrls') VIRTUAL,
	`subject` text GENERATED ALWAYS AS (data ->> '$.answer.detail.question.subject') VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `favorite_records_created` ON `favorite_records` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `favorite_records_question` ON `favorite_records` (`question_id`,`created_at`,`id`,`subject`);--> statement-breakpoint
CREATE INDEX `favorite_records_download` ON `favorite_records` (`question_id`,`image_urls`) WHERE question_id <> '' and image_urls is not '[]';--> statement-breakpoint
CREATE TABLE `mistake_match_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL,
	`question_id` text GENERATED ALWAYS AS (data ->> 'questionId') VIRTUAL,
	`image_urls` text GENERATED ALWAYS AS (data ->> '$.answer.detail.question.imageUrls') VIRTUAL,
	`search_text` text GENERATED ALWAYS AS (concat_ws(' ', data ->> 'recognizedText', data ->> '$.answer.detail.question.stem')) VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `mistake_match_records_created` ON `mistake_match_records` (`created_at`);--> statement-breakpoint
CREATE INDEX `mistake_match_records_parent` ON `mistake_match_records` (`parent_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `mistake_match_records_download` ON `mistake_match_records` (`question_id`,`image_urls`) WHERE question_id <> '' and image_urls is not '[]';--> statement-breakpoint
CREATE TABLE `mistake_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL,
	`question_id` text GENERATED ALWAYS AS (data ->> 'questionId') VIRTUAL,
	`image_urls` text GENERATED ALWAYS AS (data ->> '$.answer.detail.question.imageUrls') VIRTUAL,
	`subject` text GENERATED ALWAYS AS (data ->> 'subject') VIRTUAL NOT NULL,
	`mastered` integer GENERATED ALWAYS AS (data ->> 'mastered') VIRTUAL NOT NULL,
	`tags` text GENERATED ALWAYS AS (data ->> 'tags') VIRTUAL NOT NULL,
	`source_key` text GENERATED ALWAYS AS (data ->> 'sourceKey') VIRTUAL,
	`search_text` text GENERATED ALWAYS AS (concat_ws(' ', data ->> 'stemText', data ->> 'myNote', data ->> 'mySolution', data ->> 'tags')) VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `mistake_records_created` ON `mistake_records` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `mistake_records_filter` ON `mistake_records` (`mastered`,`subject`,`created_at`,`id`,`question_id`,`tags`,`search_text`);--> statement-breakpoint
CREATE INDEX `mistake_records_source` ON `mistake_records` (`source_key`);--> statement-breakpoint
CREATE INDEX `mistake_records_download` ON `mistake_records` (`question_id`,`image_urls`) WHERE question_id <> '' and image_urls is not '[]';--> statement-breakpoint
CREATE TABLE `page_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `page_records_parent` ON `page_records` (`parent_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `reading_position_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reading_position_records_parent` ON `reading_position_records` (`parent_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `recognition_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recognition_records_parent` ON `recognition_records` (`parent_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `review_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL,
	`rating` integer GENERATED ALWAYS AS (data ->> 'rating') VIRTUAL NOT NULL,
	`due_at` integer GENERATED ALWAYS AS (unixepoch(data ->> 'dueAt') * 1000) VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `review_records_parent` ON `review_records` (`parent_id`,`created_at`,`due_at`,`rating`);--> statement-breakpoint
CREATE TABLE `search_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `search_records_created` ON `search_records` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `text_version_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `text_version_records_parent` ON `text_version_records` (`parent_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `translation_records` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `translation_records_created` ON `translation_records` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`version` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`send_order` integer NOT NULL,
	`edited_at` integer NOT NULL,
	`is_time_verified` integer NOT NULL,
	`version` text NOT NULL,
	`data` text,
	PRIMARY KEY(`id`, `type`)
);
--> statement-breakpoint
CREATE INDEX `outbox_status` ON `outbox` (`status`,`send_order`);--> statement-breakpoint
CREATE TABLE `stored_figures` (
	`image_url` text PRIMARY KEY NOT NULL,
	`media_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_questions` (
	`question_id` text PRIMARY KEY NOT NULL,
	`detail` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `page_searches` (
	`image_key` text PRIMARY KEY NOT NULL,
	`result` text,
	`searched_at` integer NOT NULL,
	`counted_at` integer
);
