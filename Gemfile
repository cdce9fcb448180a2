source 'https://rubygems.org'

gem 'cocoapods', '~> 1.16'
# CocoaPods needs this former standard library from Ruby 3.4 on.
gem 'nkf'
