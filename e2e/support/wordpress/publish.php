<?php
// Run in the site's folder: publishes a post now, with the title given as the argument.
require './wp-load.php';
wp_insert_post(['post_title' => $argv[1], 'post_content' => 'Fresh from the woods.', 'post_status' => 'publish']);
